const { TestEnvironment } = require('jest-environment-node');

// Inside a test, process.env is a copy, so only the environment can move the zone.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};

const ZonedEnvironment = require('../support/environment');

module.exports = class extends ZonedEnvironment {
  // Packages give their React Native builds, not those for Node.
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // Hermes lacks these, so a dependency that counts on one must fail here too.
    for (const name of ['crypto', 'TextDecoder', 'structuredClone']) {
      this.global[name] = undefined;
    }
  }
};

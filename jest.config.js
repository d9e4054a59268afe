module.exports = {
  projects: [
    {
      displayName: 'rules',
      testEnvironment: '<rootDir>/test/support/environment.js',
      testMatch: [
        '<rootDir>/test/{domain,storage,store,transfer,utils}/**/*.test.js',
      ],
      // These ship as ES modules only.
      transformIgnorePatterns: ['node_modules/(?!(uuid|@exodus/bytes)/)'],
    },
  ],
};

const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testEnvironment: '<rootDir>/test/phone/environment.js',
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify|@exodus|d3-|uuid)',
  ],
});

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
    {
      displayName: 'native projects',
      testMatch: ['<rootDir>/test/native/*.test.js'],
    },
    phoneProject('android'),
    phoneProject('ios'),
  ],
};

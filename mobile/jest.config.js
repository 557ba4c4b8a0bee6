const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const project = (platform, folders) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${folders}/*.test.js`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  // The queue has no code of its own for either platform, so its tests run once.
  projects: [project('ios', 'screens'), project('android', '{screens,queue,faults}')],
  maxWorkers: 2,
  testTimeout: 300_000,
};

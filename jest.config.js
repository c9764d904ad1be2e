const ES_MODULE_PACKAGES = ['@iconify-icons', '@shopify/flash-list'];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['app', 'dev', 'testing'],
    testMatch,
    setupFilesAfterEnv: ['./testing/setup.ts'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/testing/SvgStub.ts',
      // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.{ts,tsx}']),
    createProject('android', ['**/app/{,api/,services/**/}__tests__/*.test.{ts,tsx}']),
  ],
};

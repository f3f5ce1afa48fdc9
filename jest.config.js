// Packages that publish ES modules or uncompiled React Native source.
const TRANSFORMED_PACKAGES = [
    '@?expo',
    '@?firebase',
    '@?react-native',
    '@react-navigation',
    '@sentry/react-native',
    '@shopify/react-native-skia',
    'clipper2-ts',
    'standard-navigation',
];

const APP_PROJECT = {
    preset: 'jest-expo',
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/setup.js'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/(e2e|functions|rules|scripts)/'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const NODE_PROJECT = {
    testEnvironment: 'node',
    transform: { '\\.m?js$': 'babel-jest' },
    transformIgnorePatterns: ['/node_modules/(?!expo/virtual/|clipper2-ts)'],
};

module.exports = {
    testTimeout: 300_000,
    projects: [
        { ...APP_PROJECT, displayName: 'app' },
        {
            ...APP_PROJECT,
            displayName: 'android',
            preset: 'jest-expo/android',
            testMatch: ['<rootDir>/test/index.test.js', '<rootDir>/test/dev/index.test.js'],
        },
        { ...NODE_PROJECT, displayName: 'node', testMatch: ['<rootDir>/test/{functions,rules,scripts}/**/*.test.js'] },
        {
            ...NODE_PROJECT,
            displayName: 'e2e',
            testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
            globalSetup: '<rootDir>/test/e2e/startPreview.js',
            globalTeardown: '<rootDir>/test/e2e/stopPreview.js',
        },
    ],
};

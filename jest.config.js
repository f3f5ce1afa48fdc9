// Packages that publish ES modules or uncompiled React Native source.
const TRANSFORMED_PACKAGES = [
    '@?expo',
    '@?firebase',
    '@?react-native',
    '@react-navigation',
    '@sentry/react-native',
    '@shopify/react-native-skia',
    'standard-navigation',
];
const NODE_TEST_DIRECTORIES = ['e2e', 'functions', 'rules', 'scripts'].map((name) => `<rootDir>/test/${name}/`);

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'app',
            preset: 'jest-expo',
            testEnvironment: '@shopify/react-native-skia/jestEnv.js',
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup.js'],
            setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/setup.js'],
            testMatch: ['<rootDir>/test/**/*.test.js'],
            testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
            transform: { '\\.mjs$': 'babel-jest' },
            transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        },
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
            transform: { '\\.m?js$': 'babel-jest' },
            transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
        },
    ],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each directory of src/ and the other directories that it may import.
const ALLOWED_IMPORTS = {
    root: ['screens', 'components', 'hooks', 'stores', 'styles'],
    screens: ['components', 'hooks', 'graphics', 'styles', 'utilities'],
    components: ['graphics', 'scheduling', 'styles', 'utilities'],
    hooks: ['graphics', 'scheduling', 'styles', 'utilities'],
    stores: ['scheduling', 'utilities'],
    api: ['scheduling', 'utilities'],
    graphics: ['scheduling', 'utilities'],
    services: ['scheduling', 'utilities'],
    scheduling: ['utilities'],
    styles: [],
    utilities: [],
};

const IMPORT_ZONES = [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
        target: `src/${directory}`,
        from: 'src',
        except: [directory, ...allowedDirectories],
    })),
    { target: ['index.js', 'dev'], from: 'src', except: ['services', 'api', 'utilities'] },
    // In development Metro bundles every import, and the browser's modules do not resolve for a phone.
    { target: 'dev/!(index.web).js', from: 'dev/browser' },
    { target: 'App.js', from: 'src', except: ['root', ...ALLOWED_IMPORTS.root] },
    { target: ['App.js', 'src/!(services)/**'], from: 'modules' },
    { target: ['index.js', 'App.js', 'src', 'modules', 'functions'], from: ['dev', 'test', 'scripts'] },
    { target: ['index.js', 'App.js', 'src'], from: 'functions' },
    { target: 'functions', from: 'src' },
    { target: 'functions/controller', from: 'functions/repository' },
    { target: 'functions/service', from: 'functions/controller' },
    { target: 'functions/repository', from: ['functions/controller', 'functions/service'] },
];

const IMPORT_ORDER = {
    groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
    // This module registers mocks, so it loads before the code under test.
    pathGroups: [{ pattern: '{.,..,../..}/support/nativeModules', group: 'parent', position: 'before' }],
    alphabetize: { order: 'asc', caseInsensitive: true },
};

const SERVICE_PACKAGES = [
    'firebase',
    '@sentry/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-google-signin/*',
    'onnxruntime-*',
    'expo-*',
    '!expo-image',
    '!expo-splash-screen',
    '!expo-status-bar',
];

// Jest or the browser preview has these, so their tests would pass.
const UNAVAILABLE_MESSAGE = 'Hermes and React Native do not provide it.';
const UNAVAILABLE_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'WebAssembly', 'Worker'];
const UNAVAILABLE_PROPERTIES = [
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
        object: 'Intl',
        property,
    })),
    { property: 'throwIfAborted' },
];

module.exports = defineConfig([
    globalIgnores(['android', 'ios', 'output', 'dev/public', '**/.expo']),
    expoConfig,
    {
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
            'import/order': ['error', IMPORT_ORDER],
            'prefer-const': 'error',
            curly: 'error',
        },
    },
    {
        files: ['src/**'],
        ignores: ['src/services/**'],
        rules: {
            'no-console': 'error',
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: SERVICE_PACKAGES, message: 'Only src/services imports this package.' }] },
            ],
        },
    },
    {
        files: ['index.js', 'App.js', 'src/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                ...UNAVAILABLE_GLOBALS.map((name) => ({ name, message: UNAVAILABLE_MESSAGE })),
            ],
            'no-restricted-properties': [
                'error',
                ...UNAVAILABLE_PROPERTIES.map((entry) => ({ ...entry, message: UNAVAILABLE_MESSAGE })),
            ],
        },
    },
    {
        files: ['*.config.js', 'dev/**', 'functions/**', 'scripts/**', 'test/**'],
        languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

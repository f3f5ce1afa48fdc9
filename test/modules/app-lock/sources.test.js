// Compares names and values across the module's Kotlin, XML and JavaScript, which no compiler does in CI.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createAppLock } from '../../../src/services/appLock';
import { colors } from '../../../src/styles/theme';
import { renderApp } from '../../support/renderApp';

const SOURCE_DIRECTORY = 'modules/app-lock/android/src/main';
const SOURCE_PATHS = readdirSync(SOURCE_DIRECTORY, { recursive: true });

/** Returns the capture groups of each match of `pattern` in the files whose path ends with `suffix`. */
function findMatches(suffix, pattern) {
    return SOURCE_PATHS.filter((sourcePath) => sourcePath.endsWith(suffix))
        .flatMap((sourcePath) => [...readFileSync(path.join(SOURCE_DIRECTORY, sourcePath), 'utf8').matchAll(pattern)])
        .map(([, ...groups]) => groups);
}

/** Returns `[type, name]` for each resource: files, entries of res/values, and view ids. */
function listResources() {
    const files = SOURCE_PATHS.map((sourcePath) => path.parse(sourcePath));
    return [
        ...files.map(({ dir, name }) => [path.basename(dir).split('-')[0], name]),
        ...findMatches('.xml', /<(color|string|style) name="(\w+)"/g),
        ...findMatches('.xml', /@\+(id)\/(\w+)/g),
    ];
}

test('every resource that Kotlin or XML refers to exists', () => {
    const resources = listResources();
    const references = [...findMatches('.kt', /\bR\.(\w+)\.(\w+)/g), ...findMatches('.xml', /@(\w+)\/(\w+)/g)];

    expect.hasAssertions();
    references.forEach((reference) => expect(resources).toContainEqual(reference));
});

test('the colors of the overlay equal those of the theme', () => {
    const nativeColors = findMatches('colors.xml', /name="app_lock_(\w+)">(#\w+)/g);

    expect.hasAssertions();
    for (const [snakeCaseName, value] of nativeColors) {
        expect(value).toBe(colors[snakeCaseName.replace(/_(\w)/g, (_, letter) => letter.toUpperCase())]);
    }
});

test('the mark of the overlay has every path of the app mark', () => {
    const svgPaths = readFileSync('assets/mark.svg', 'utf8').match(/(?<= d=")[^"]+/g);

    const nativePaths = findMatches('app_lock_mark.xml', /pathData="(.*?)"/g).flat();

    expect(nativePaths).toEqual(expect.arrayContaining(svgPaths));
});

test('the service receives only window changes and no window content', () => {
    const attributes = Object.fromEntries(findMatches('app_lock_service.xml', /android:(\w+)="(.*?)"/g));

    expect(attributes).toMatchObject({
        accessibilityEventTypes: 'typeWindowStateChanged',
        canRetrieveWindowContent: 'false',
    });
});

test('the native module defines each function of the JavaScript service', () => {
    const { isSupported, ...serviceFunctions } = createAppLock();

    const nativeNames = findMatches('AppLockModule.kt', /AsyncFunction.*?\("(\w+)"\)/g).flat();

    expect(nativeNames.sort()).toEqual(Object.keys(serviceFunctions).sort());
});

test('the native record declares each field that the app sends', async () => {
    const services = await renderApp();

    const nativeNames = findMatches('AppLockModule.kt', /@Field var (\w+)/g).flat();
    expect(nativeNames.sort()).toEqual(Object.keys(services.appLock.config).sort());
});

test('the manifest declares a query for each intent action that InstalledApps looks up', () => {
    const declaredActions = findMatches('AndroidManifest.xml', /<action android:name="[\w.]+\.(\w+)"/g).flat();

    const queriedActions = findMatches('InstalledApps.kt', /\.ACTION_(\w+)/g).flat();

    expect(declaredActions).toEqual(expect.arrayContaining(queriedActions));
});

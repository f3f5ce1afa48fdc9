import configPlugins from 'expo/config-plugins.js';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'index.js', 'modules', 'package.json', 'plugins'];

function runTool(projectDirectory, toolName, toolArguments) {
    return execFileSync(resolve('node_modules/.bin', toolName), toolArguments, {
        cwd: projectDirectory,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

/** Generates android/ and ios/ in a copy of the project at `projectDirectory`. */
export function prebuildProject(projectDirectory) {
    for (const path of PREBUILD_INPUTS) {
        cpSync(path, join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    runTool(projectDirectory, 'expo', ['prebuild', '--no-install']);
}

/** `command` is 'resolve' for Expo modules or 'react-native-config' for other native packages. */
export function runAutolinking(projectDirectory, command, platform) {
    return JSON.parse(
        runTool(projectDirectory, 'expo-modules-autolinking', [command, '--platform', platform, '--json']),
    );
}

/**
 * Returns the sorted permissions of the app's manifest and of every linked package's, without the blocked ones.
 * Maven dependencies can add more, which only a Gradle build shows.
 */
export async function getAndroidPermissions(projectDirectory) {
    const { modules } = runAutolinking(projectDirectory, 'resolve', 'android');
    const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'android');
    const sourceDirectories = [
        join(projectDirectory, 'android/app'),
        ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
        ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ];
    const manifestPaths = sourceDirectories
        .map((path) => join(path, 'src/main/AndroidManifest.xml'))
        .filter(existsSync);
    const manifests = await Promise.all(manifestPaths.map((path) => readAndroidManifestAsync(path)));

    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((element) => element.$);
    const permissions = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) {
        if (entry['tools:node'] === 'remove') {
            permissions.delete(entry['android:name']);
        }
    }
    return [...permissions].sort();
}

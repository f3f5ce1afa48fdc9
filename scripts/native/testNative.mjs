// Tests what can be tested of modules/ without a platform SDK. Needs kotlinc, kotlin and ktlint on PATH.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, sep } from 'node:path';
import { findSwiftErrorLines } from './swiftSyntax.mjs';

const LOCK_DECISION_PATH = 'modules/app-lock/android/src/main/java/com/linnetapp/applock/LockDecision.kt';
const CLASS_DIRECTORY = 'output/native/classes';

/** Skips what a local Gradle build has generated. */
function findFiles(directory, extension) {
    return readdirSync(directory, { recursive: true })
        .filter((path) => path.endsWith(extension) && !path.split(sep).includes('build'))
        .map((path) => join(directory, path));
}

function exitWithError(message) {
    console.error(message);
    process.exit(1);
}

function runCommand(command, commandArguments) {
    const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
    if (error) {
        exitWithError(`Could not run ${command} (${error.code}). It must be on PATH; see docs/daily-habit.md.`);
    }
    if (status !== 0) {
        exitWithError(`${command} exited with status ${status}`);
    }
}

function testLockDecision() {
    const sourcePaths = [LOCK_DECISION_PATH, ...findFiles('test/modules/app-lock', '.kt')];
    rmSync(CLASS_DIRECTORY, { recursive: true, force: true });
    runCommand('kotlinc', [...sourcePaths, '-Werror', '-d', CLASS_DIRECTORY]);
    runCommand('kotlin', ['-classpath', CLASS_DIRECTORY, 'com.linnetapp.applock.TestRunnerKt']);
}

function lintKotlinFiles() {
    const paths = [...findFiles('modules', '.kt'), ...findFiles('test/modules', '.kt')];
    runCommand('ktlint', ['--relative', '--editorconfig=scripts/native/ktlint.editorconfig', ...paths]);
    console.log(`Parsed and linted ${paths.length} Kotlin files`);
}

function parseSwiftFiles() {
    const paths = findFiles('modules', '.swift');
    const errors = paths.flatMap((path) =>
        findSwiftErrorLines(readFileSync(path, 'utf8')).map((line) => `${path}:${line}: Swift syntax error`),
    );
    if (errors.length > 0) {
        exitWithError(errors.join('\n'));
    }
    console.log(`Parsed ${paths.length} Swift files`);
}

testLockDecision();
lintKotlinFiles();
parseSwiftFiles();

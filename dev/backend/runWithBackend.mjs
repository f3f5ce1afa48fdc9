import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startBackend } from './startBackend.mjs';

const require = createRequire(import.meta.url);

/**
 * Starts the backend, awaits `run(abortSignal)` and stops the backend. The result of `run` becomes the exit code.
 * `abortSignal` is aborted on SIGINT, SIGTERM and SIGHUP. The npm scripts start with `exec` so that a signal sent to
 * npm reaches this process and not only npm's shell.
 */
export async function runWithBackend(backendOptions, run) {
    const abortController = new AbortController();
    abortController.signal.addEventListener('abort', () => console.log('Stopping the backend'));
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signalName, () => abortController.abort());
    }

    const backend = await startBackend(backendOptions);
    try {
        process.exitCode = abortController.signal.aborted ? 1 : await run(abortController.signal);
    } finally {
        await backend.stop();
    }
}

/** Runs the script `moduleName` in this terminal until it exits or `abortSignal` ends it. Returns its exit code. */
export async function runNodeScript(moduleName, scriptArguments, { abortSignal, env }) {
    abortSignal.throwIfAborted();
    const child = spawn(process.execPath, [require.resolve(moduleName), ...scriptArguments], {
        stdio: 'inherit',
        env: { ...process.env, ...env },
    });
    abortSignal.addEventListener('abort', () => child.kill('SIGTERM'));
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
}

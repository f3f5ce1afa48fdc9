import { watch } from 'chokidar';
import { utimesSync } from 'node:fs';
import path from 'node:path';
import { loopbackHost } from '../ports.js';
import { assertPortsFree } from './assertPortsFree.mjs';
import { startEmulators } from './emulators.mjs';
import { startMailServer } from './mailServer.mjs';

// The emulator prints two lines for every request, which would hide the sign-in codes.
const REQUEST_LOG_PATTERN = /Beginning execution of "|Finished ".+" in /;

/**
 * Starts the emulators and the mail server, and returns `{ stop }`.
 * A `host` other than loopback opens the emulators to the network. `log` receives each line of output.
 */
export async function startBackend({ host = loopbackHost, log = console.log } = {}) {
    await assertPortsFree();
    const mailServer = await startMailServer(({ to, link, code }) =>
        log(`Mail to ${to}: code ${code}${link ? `, link ${link}` : ''}`),
    );
    const emulators = await startEmulators({
        listenHost: host === loopbackHost ? loopbackHost : '0.0.0.0',
        publicHost: host,
        onOutput(line) {
            if (!REQUEST_LOG_PATTERN.test(line)) {
                log(line);
            }
        },
    });
    const watcher = watchFunctions();

    return {
        async stop() {
            await watcher.close();
            await emulators.stop();
            mailServer.stop();
        },
    };
}

// The emulator watches only dev/functions, so touch its entry point when a file in functions/ changes.
function watchFunctions() {
    const entryPath = path.join(import.meta.dirname, '../functions/index.js');
    const watcher = watch(path.join(import.meta.dirname, '../../functions'), { ignored: /node_modules/ });
    return watcher.on('change', () => utimesSync(entryPath, new Date(), new Date()));
}

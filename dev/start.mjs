// `npm run dev [-- --lan]`: the local backend and the Expo dev server. --lan opens both to a phone on the same network.
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { runNodeScript, runWithBackend } from './backend/runWithBackend.mjs';
import { loopbackHost, ports } from './ports.js';
import { createTestAgent } from './testAgent.mjs';

// lan-network exports only a CommonJS entry point.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const host = options.lan ? (await lanNetwork()).address : loopbackHost;

const expoArguments = [
    'start',
    import.meta.dirname,
    '--port',
    String(ports.app),
    // The scheme that expo-dev-client registers in a development build.
    '--scheme',
    'exp+linnet',
    options.lan ? '--lan' : '--localhost',
];
// Linnet uses no Expo account or service, so the CLI needs no network.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: host };

await runWithBackend({ host }, async (abortSignal) => {
    await createTestAgent();
    return runNodeScript('expo/bin/cli', expoArguments, { abortSignal, env });
});

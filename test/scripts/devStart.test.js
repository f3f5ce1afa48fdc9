import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loopbackHost, portOffset, ports } from '../../dev/ports';

const SCRIPT_PATH = require.resolve('../../dev/start.mjs');
// Relative to the backend of the other tests.
const EXTRA_PORT_OFFSET = 7;

// Like the real CLI, this keeps running after a load failure and writes to stdout during its shutdown.
const FAILING_CLI_SOURCE = `#!${process.execPath}
process.on('SIGTERM', () => setTimeout(() => process.stdout.write('Stopped Firestore\\n', () => process.exit()), 200));
setTimeout(() => {}, 60_000);
console.log('Failed to load function definition');
`;

function runWithFailingCli() {
    const cliDirectory = mkdtempSync(path.join(tmpdir(), 'linnet-cli-'));
    writeFileSync(path.join(cliDirectory, 'firebase'), FAILING_CLI_SOURCE, { mode: 0o755 });
    const env = { PATH: cliDirectory, EXPO_PUBLIC_PORT_OFFSET: String(portOffset + EXTRA_PORT_OFFSET) };
    const result = spawnSync(process.execPath, [SCRIPT_PATH], { encoding: 'utf8', env });
    rmSync(cliDirectory, { recursive: true });
    return result;
}

test('the dev command loads under plain Node and names an unknown option', () => {
    const { stderr } = spawnSync(process.execPath, [SCRIPT_PATH, '--tunnel'], { encoding: 'utf8' });

    expect(stderr).toContain("Unknown option '--tunnel'");
});

test('a taken port is named before any emulator starts', async () => {
    const loggingPort = ports.logging + EXTRA_PORT_OFFSET;
    const server = createServer().listen(loggingPort, loopbackHost);
    await once(server, 'listening');

    const result = runWithFailingCli();
    await once(server.close(), 'close');

    expect(result).toMatchObject({ stdout: '', stderr: expect.stringContaining(`port ${loggingPort} for logging`) });
});

test('a failed start waits for the emulators to stop', () => {
    expect(runWithFailingCli()).toMatchObject({ status: 1, stdout: expect.stringContaining('Stopped Firestore') });
});

import { spawn } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { portOffset, ports, projectId } from '../ports.js';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
// Holds the generated firebase.json and the emulators' debug logs.
const workingDirectory = path.join(rootDirectory, 'output', `backend-${portOffset}`);

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

/** Starts the Auth, Firestore and Functions emulators on `listenHost`, and passes each output line to `onOutput`. */
export async function startEmulators({ listenHost, publicHost, onOutput }) {
    await writeConfig(listenHost);
    const child = spawn('firebase', ['emulators:start', '--only', 'auth,firestore,functions', '--project', projectId], {
        cwd: workingDirectory,
        // A second signal makes the CLI exit without stopping Java, so keep it out of the terminal's process group.
        detached: true,
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            ...process.env,
            LINNET_BACKEND_HOST: publicHost,
            METADATA_SERVER_DETECTION: 'none',
            NO_UPDATE_NOTIFIER: '1',
            FUNCTIONS_DISCOVERY_TIMEOUT: '120',
            // The emulator starts one Node process per simultaneous request.
            FUNCTIONS_EMULATOR_PARALLEL: '6',
        },
    });
    const closed = new Promise((resolve) => child.once('close', resolve));
    process.once('exit', () => child.kill('SIGTERM'));

    async function stopEmulators() {
        child.kill('SIGTERM');
        await closed;
    }

    try {
        await waitUntilReady(child, onOutput);
    } catch (error) {
        // The CLI writes to this process while it stops Java, so this process must outlive it.
        await stopEmulators();
        throw error;
    }
    return { stop: stopEmulators };
}

// The CLI reads ports only from firebase.json, so each port offset needs its own file.
async function writeConfig(host) {
    const config = {
        functions: { source: path.relative(workingDirectory, path.join(rootDirectory, 'dev/functions')) },
        firestore: { rules: path.join(rootDirectory, 'firestore.rules') },
        emulators: {
            auth: { host, port: ports.auth },
            firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
            functions: { host, port: ports.functions },
            hub: { port: ports.hub },
            logging: { port: ports.logging },
            eventarc: { port: ports.eventarc },
            tasks: { port: ports.tasks },
            ui: { enabled: false },
            // The rules tests use a project id of their own.
            singleProjectMode: false,
        },
    };
    await mkdir(workingDirectory, { recursive: true });
    await writeFile(path.join(workingDirectory, 'firebase.json'), JSON.stringify(config, null, 4));
}

function waitUntilReady(child, onOutput) {
    const startupLines = [];
    const output = createInterface({ input: child.stdout }).on('line', onOutput);

    return new Promise((resolve, reject) => {
        const rejectWithOutput = () => reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`));
        output.on('line', function checkStartupLine(line) {
            startupLines.push(line);
            if (line.includes(LOAD_FAILURE_MESSAGE)) {
                rejectWithOutput();
            } else if (line.includes(READY_MESSAGE)) {
                output.off('line', checkStartupLine);
                resolve();
            }
        });
        child.once('error', (cause) => reject(new Error('Cannot run "firebase": install the Firebase CLI', { cause })));
        child.once('close', rejectWithOutput);
    });
}

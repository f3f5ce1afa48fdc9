import { once } from 'node:events';
import { createServer } from 'node:net';
import { loopbackHost, ports } from '../ports.js';

/** A taken port can crash the Firebase CLI after it has started Firestore, which then keeps running. */
export async function assertPortsFree() {
    const { app, ...backendPorts } = ports;
    for (const [name, port] of Object.entries(backendPorts)) {
        const server = createServer().listen(port, loopbackHost);
        await once(server, 'listening').catch((cause) => {
            throw new Error(`Cannot use port ${port} for ${name}: free it or set EXPO_PUBLIC_PORT_OFFSET`, { cause });
        });
        await once(server.close(), 'close');
    }
}

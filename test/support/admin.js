// The Admin SDK connected to the emulators, for arranging and inspecting server records in the `node` Jest project.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { loopbackHost, ports, projectId } from '../../dev/ports';

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${loopbackHost}:${ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${loopbackHost}:${ports.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId }, 'test-admin');

export const auth = getAuth(app);
export const firestore = getFirestore(app);

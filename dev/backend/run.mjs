// `npm run dev:backend`: the local backend without the app.
import { once } from 'node:events';
import { runWithBackend } from './runWithBackend.mjs';

await runWithBackend({}, async (abortSignal) => {
    await once(abortSignal, 'abort');
    return 0;
});

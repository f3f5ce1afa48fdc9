// `npm test [-- JEST_ARGUMENTS]`: runs Jest against a backend of its own.

// dev/ports.js reads the offset on import. The default lets the tests run beside `npm run dev`.
process.env.EXPO_PUBLIC_PORT_OFFSET ??= '10000';
const { runNodeScript, runWithBackend } = await import('../dev/backend/runWithBackend.mjs');

console.log('Starting the emulators');
await runWithBackend({ log: () => {} }, (abortSignal) =>
    runNodeScript('jest/bin/jest', process.argv.slice(2), { abortSignal }),
);

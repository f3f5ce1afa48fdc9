import '@testing-library/react-native/dont-cleanup-after-each';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import './nativeSkia';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();

// Skia renders on the CPU here, so converting a photo or saving a page takes seconds.
configure({ asyncUtilTimeout: 30_000 });

// The library's own cleanup first yields to the event loop, where the timers of lists and queries update the app.
afterEach(cleanupAsync);

// The cache timer of a mutation that a test leaves pending must not keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (timer) => clearInterval(timer),
});

// The manager is global, and each test launches the app in the foreground.
beforeEach(() => focusManager.setFocused(true));

// CanvasKit loads outside Jest's sandbox, so its `instanceof` checks refuse gradient colors that were made inside it.
const { Shader, BLACK } = globalThis.CanvasKit;
for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
    const makeGradient = Shader[name];
    Shader[name] = (start, end, colors, ...options) =>
        makeGradient(start, end, BLACK.constructor.from(colors.flatMap((color) => [...color])), ...options);
}

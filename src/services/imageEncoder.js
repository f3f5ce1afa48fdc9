import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

function encodeImage(image) {
    'worklet';
    return image.encodeToBytes();
}

/** Encodes on a thread of its own, because Skia's encoder is synchronous and would stall strokes and taps. */
export function createImageEncoder() {
    let runtime = null;

    return {
        /** `image` must be a CPU image, which any thread may read. Dispose of it only after the promise settles. */
        async encodePng(image) {
            runtime ??= createWorkletRuntime({ name: 'imageEncoder', enableEventLoop: false });
            const bytes = await runOnRuntimeAsync(runtime, encodeImage, image);
            if (!bytes) {
                throw new Error('encodeToBytes returned null');
            }
            return bytes;
        },
    };
}

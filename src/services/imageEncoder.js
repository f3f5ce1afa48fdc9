import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

export function rasterizePicture(picture, surface) {
    'worklet';
    surface.getCanvas().drawPicture(picture);
    return surface.makeImageSnapshot();
}

export function encodeImage(image) {
    'worklet';
    return image.encodeToBytes();
}

/**
 * Renders and encodes on a thread of its own, because Skia is synchronous and would stall strokes and taps.
 * Arguments must be CPU objects, which any thread may use. Dispose of them only after the promise settles.
 */
export function createImageEncoder() {
    let runtime = null;

    function runWorklet(worklet, ...args) {
        runtime ??= createWorkletRuntime({ name: 'imageEncoder', enableEventLoop: false });
        return runOnRuntimeAsync(runtime, worklet, ...args);
    }

    return {
        /** Draws `picture` on `surface` and resolves to an SkImage that the caller disposes of. */
        renderPicture: (picture, surface) => runWorklet(rasterizePicture, picture, surface),

        async encodePng(image) {
            const bytes = await runWorklet(encodeImage, image);
            if (!bytes) {
                throw new Error('encodeToBytes returned null');
            }
            return bytes;
        },
    };
}

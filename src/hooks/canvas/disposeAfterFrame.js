import { runOnUIAsync } from 'react-native-worklets';

function doNothing() {
    'worklet';
}

/** Disposes of the Skia objects from `getResources()` once the UI thread, which may still draw them, has run its queue. */
export async function disposeAfterFrame(getResources) {
    await runOnUIAsync(doNothing);
    getResources().forEach((resource) => resource.dispose());
}

import * as skia from '@shopify/react-native-skia';
import { createWorkletRuntime } from 'react-native-worklets';
import { recordPicture } from '../../src/graphics/skiaHelpers';
import { createImageEncoder } from '../../src/services/imageEncoder';
import { createFakeServices } from '../fakes/fakeServices';
import {
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    RASPBERRY_PIXEL,
    readSavedPixels,
    renderCanvas,
} from '../support/canvasSteps';
import { readPixel } from '../support/readPixel';
import { createSolidImage } from '../support/solidImage';

// As in the package's runtimes.native.ts, a runtime has globals of its own and evaluates the source that the Babel
// plugin extracted, so a worklet reaches only its arguments and its `__closure`.
jest.mock('react-native-worklets', () => {
    const vm = require('node:vm');
    const worklets = jest.requireActual('react-native-worklets');
    return {
        ...worklets,
        createWorkletRuntime: jest.fn(() => vm.createContext()),
        async runOnRuntimeAsync(runtime, worklet, ...args) {
            if (!worklets.isWorkletFunction(worklet)) {
                throw new Error('The function passed to runOnRuntimeAsync is not a worklet');
            }
            await new Promise((resolve) => setTimeout(resolve));
            const unpackedWorklet = vm.runInContext(`(${worklet.__initData.code}\n)`, runtime);
            return unpackedWorklet.apply({ __closure: worklet.__closure }, args);
        },
    };
});

test('renders a picture and encodes it as a PNG', async () => {
    const encoder = createImageEncoder();
    const picture = recordPicture(skia, (canvas) => canvas.drawColor(skia.Skia.Color('#0000FF')));

    const bytes = await encoder.encodePng(await encoder.renderPicture(picture, skia.Skia.Surface.Make(4, 4)));

    expect(readPixel(bytes, { x: 0.5, y: 0.5 })).toEqual([0, 0, 255, 255]);
});

test('starts one thread for any number of images', async () => {
    createWorkletRuntime.mockClear();
    const encoder = createImageEncoder();

    await Promise.all(['red', 'blue'].map((color) => encoder.encodePng(createSolidImage(color))));

    expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

test('rejects when the native encoder returns null', async () => {
    const unencodableImage = { encodeToBytes: () => null };

    await expect(createImageEncoder().encodePng(unencodableImage)).rejects.toThrow('encodeToBytes returned null');
});

test('Canvas saves a page through the encoder thread', async () => {
    const services = await renderCanvas({ services: createFakeServices({ imageEncoder: createImageEncoder() }) });
    await fillRegion(INSIDE_SQUARE);

    await leaveCanvas();

    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
});

// Runs the real onnxruntime-react-native against a stand-in for its C++ bindings, written from its cpp directory.
const MODEL_PATH = '/data/My App/faceDetector.onnx';
const INPUT = { pixels: { data: Uint8Array.of(1, 2, 3, 4), dims: [1, 1, 1, 4] } };

jest.mock('../../assets/models/faceDetector.onnx', () => 1);
jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///data/My%20App/faceDetector.onnx' }) }),
    },
}));

/** Its one model adds up its input. */
function createOrtApi(loadModel) {
    let Tensor;
    const describeTensor = (name, type) => ({ name, type, isTensor: true, shape: [], symbolicDimensions: [] });
    return {
        listSupportedBackends: () => [{ name: 'cpu' }],
        initOrtOnce(logLevel, tensorConstructor) {
            Tensor = tensorConstructor;
        },
        createInferenceSession: () => ({
            loadModel,
            inputMetadata: [describeTensor('pixels', 2)],
            outputMetadata: [describeTensor('scores', 1)],
            run: async ({ pixels }) => ({
                scores: new Tensor('float32', Float32Array.of(pixels.cpuData.reduce((sum, value) => sum + value)), [1]),
            }),
        }),
    };
}

function createInferenceWith(nativeModule) {
    jest.resetModules();
    delete globalThis.OrtApi;
    require('react-native').NativeModules.Onnxruntime = nativeModule;
    return require('../../src/services/deviceInference').createDeviceInference();
}

function createLinkedInference() {
    const loadModel = jest.fn(async (uri) =>
        uri.replace('file://', '') === MODEL_PATH ? undefined : Promise.reject('File not found'),
    );
    function install() {
        globalThis.OrtApi = createOrtApi(loadModel);
        return true;
    }
    return { loadModel, inference: createInferenceWith({ install }) };
}

test('runs a bundled model whose path has a space', async () => {
    const { scores } = await createLinkedInference().inference.runModel('faceDetector', INPUT);

    expect([...scores]).toEqual([10]);
});

test('loads a model once for overlapping runs', async () => {
    const { inference, loadModel } = createLinkedInference();

    await Promise.all([inference.runModel('faceDetector', INPUT), inference.runModel('faceDetector', INPUT)]);

    expect(loadModel).toHaveBeenCalledTimes(1);
});

test('turns the bare string with which the bindings reject into an error', async () => {
    const { inference, loadModel } = createLinkedInference();
    loadModel.mockRejectedValueOnce('Out of memory');

    await expect(inference.runModel('faceDetector', INPUT)).rejects.toThrow('Cannot run faceDetector: Out of memory');
});

test('loads a model again after a failure', async () => {
    const { inference, loadModel } = createLinkedInference();
    loadModel.mockRejectedValueOnce('Out of memory');
    await inference.runModel('faceDetector', INPUT).catch(() => {});

    const { scores } = await inference.runModel('faceDetector', INPUT);

    expect([...scores]).toEqual([10]);
});

test.each([
    ['is missing, as in Expo Go', null],
    ['cannot install its bindings', { install: () => false }],
])('starts, and rejects each run, when the native module %s', async (_, nativeModule) => {
    const inference = createInferenceWith(nativeModule);

    await expect(inference.runModel('faceDetector', INPUT)).rejects.toThrow('The native module Onnxruntime is missing');
});

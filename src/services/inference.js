import { createTaskQueue } from '../scheduling/taskQueue';

// The arena would keep the segmenter's working memory for as long as the app runs.
const SESSION_OPTIONS = { enableCpuMemArena: false };

/**
 * Runs the models that `npm run build:models` writes. `loadRuntime()` returns one of ONNX Runtime's packages, and
 * `locateModel(modelName)` the path or URL that this package opens. Neither is called before the first run.
 */
export function createInference({ loadRuntime, locateModel, sessionOptions }) {
    const sessionsByModelName = new Map();
    // onnxruntime-web refuses overlapping runs.
    const enqueue = createTaskQueue();

    async function runSession(modelName, inputs) {
        const { InferenceSession, Tensor } = await loadRuntime();
        if (!sessionsByModelName.has(modelName)) {
            const options = { ...SESSION_OPTIONS, ...sessionOptions };
            sessionsByModelName.set(modelName, await InferenceSession.create(await locateModel(modelName), options));
        }
        const tensors = Object.entries(inputs).map(([name, { data, dims }]) => [
            name,
            new Tensor(name === 'pixels' ? 'uint8' : 'float32', data, dims),
        ]);
        const outputs = await sessionsByModelName.get(modelName).run(Object.fromEntries(tensors));
        return Object.fromEntries(Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]));
    }

    return {
        /**
         * `inputs` are `{ data, dims }` by name: `pixels` holds RGBA bytes, and any other a list of numbers. Resolves
         * to the model's outputs as typed arrays, by name.
         */
        async runModel(modelName, inputs) {
            try {
                return await enqueue(() => runSession(modelName, inputs));
            } catch (cause) {
                // The phone's bindings reject with a bare string.
                throw new Error(`Cannot run ${modelName}: ${cause}`, { cause });
            }
        },
    };
}

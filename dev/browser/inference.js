import { createInference } from '../../src/services/inference';

// The runtime starts its worker from its own script's URL, so Metro cannot bundle it.
function loadScript() {
    return new Promise((onload, onerror) => {
        const script = document.createElement('script');
        document.head.append(Object.assign(script, { src: '/inference/ort.wasm.min.js', onload, onerror }));
    });
}

async function loadRuntime() {
    if (!globalThis.ort) {
        await loadScript();
        globalThis.ort.env.wasm.proxy = true;
    }
    return globalThis.ort;
}

/** Runs onnxruntime-web in a worker, from the files that copyInferenceFiles.mjs puts in dev/public. */
export function createBrowserInference() {
    return createInference({
        loadRuntime,
        locateModel: (modelName) => `${location.origin}/inference/${modelName}.onnx`,
    });
}

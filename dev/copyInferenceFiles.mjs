// Puts the models and onnxruntime-web where the browser preview fetches them.
import { cpSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dev/public/inference';
const RUNTIME_FILE_NAMES = ['ort.wasm.min.js', 'ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];

cpSync('assets/models', OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of RUNTIME_FILE_NAMES) {
    cpSync(`node_modules/onnxruntime-web/dist/${fileName}`, `${OUTPUT_DIRECTORY}/${fileName}`);
}

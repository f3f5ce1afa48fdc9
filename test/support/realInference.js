import { runInThisContext } from 'node:vm';
import { createNodeInference } from '../../scripts/support/nodeInference';

// ONNX Runtime's addon returns Node's typed arrays, and its tensors refuse any but the global ones.
Object.assign(globalThis, runInThisContext('({ Float32Array, Uint8Array })'));

/** One thread, because test files already run in parallel. */
export const realInference = createNodeInference({ intraOpNumThreads: 1 });

const path = require('node:path');
const { createInference } = require('../../src/services/inference');

/** The `inference` service for scripts and tests. `sessionOptions` are ONNX Runtime's. */
function createNodeInference(sessionOptions) {
    return createInference({
        loadRuntime: () => require('onnxruntime-node'),
        locateModel: (modelName) => path.join(__dirname, '../../assets/models', `${modelName}.onnx`),
        sessionOptions,
    });
}

module.exports = { createNodeInference };

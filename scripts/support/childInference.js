const AGE_COUNT = 100;
const CHILD_AGE = 6;

/** No photo of a child is committed. Returns `inference` with every face taken for a child's, after its model has run. */
function createChildInference(inference) {
    async function runModel(modelName, inputs) {
        const outputs = await inference.runModel(modelName, inputs);
        const ageProbabilities = Float32Array.from({ length: AGE_COUNT }, (_, index) => index + 1 === CHILD_AGE);
        return modelName === 'faceClassifier' ? { ...outputs, ageProbabilities } : outputs;
    }
    return { runModel };
}

module.exports = { createChildInference };

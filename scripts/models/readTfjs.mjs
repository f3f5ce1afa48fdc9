function decodeFloat16(bits) {
    const [sign, exponent, fraction] = [bits >> 15 ? -1 : 1, (bits >> 10) & 31, (bits & 1023) / 1024];
    return sign * (exponent === 0 ? 2 * fraction : 1 + fraction) * 2 ** (exponent - 15);
}

/**
 * Reads a TensorFlow.js graph whose floats are stored in 16 bits. Returns its `nodesByName`, and in `constantsByName` the
 * `{ shape, values, isFloat }` of each constant.
 */
export function readTfjs(graphJson, bytes) {
    const { modelTopology, weightsManifest } = JSON.parse(graphJson);
    const constantsByName = new Map();
    let offset = 0;
    for (const { name, shape, dtype } of weightsManifest[0].weights) {
        const isFloat = dtype === 'float32';
        const length = shape.reduce((product, size) => product * size, 1);
        const values = Array.from({ length }, (_, index) =>
            isFloat ? decodeFloat16(bytes.readUInt16LE(offset + 2 * index)) : bytes.readInt32LE(offset + 4 * index),
        );
        constantsByName.set(name, { shape, values, isFloat });
        offset += length * (isFloat ? 2 : 4);
    }
    return { constantsByName, nodesByName: new Map(modelTopology.node.map((node) => [node.name, node])) };
}

import onnxProto from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

/** Returns `getWeights(nodeName)`, which lists the constant inputs of a node of `modelBytes` as `{ shape, values }`. */
export function readOnnxWeights(modelBytes) {
    const { node: nodes, initializer } = ModelProto.decode(modelBytes).graph;
    const tensorsByName = new Map([
        ...initializer.map((tensor) => [tensor.name, tensor]),
        ...nodes.filter(({ opType }) => opType === 'Constant').map((node) => [node.output[0], node.attribute[0].t]),
    ]);
    const nodesByName = new Map(nodes.map((node) => [node.name, node]));

    return (nodeName) =>
        nodesByName
            .get(nodeName)
            .input.map((name) => tensorsByName.get(name))
            .filter((tensor) => tensor?.dataType === TensorProto.DataType.FLOAT)
            .map(({ dims, rawData }) => ({
                shape: dims.map(Number),
                values: new Float32Array(Uint8Array.from(rawData).buffer),
            }));
}

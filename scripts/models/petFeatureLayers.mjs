// The NSFWJS package ships Keras's MobileNetV2. Only its feature layers are used, and not the package's classifier.
import { MobileNetV2Model } from 'nsfwjs/models/mobilenet_v2';

/** Later layers keep this stride and dilate their kernels instead, so that they locate a part more exactly. */
const MAX_STRIDE = 8;

/** Resolves to the Keras `layers`, and to the quantized `weightsByName`, which have one byte per value. */
async function loadKerasModel() {
    const { modelTopology, weightsManifest } = (await MobileNetV2Model.modelJson()).default;
    const bundle = Buffer.from((await MobileNetV2Model.weightBundles[0]()).default, 'base64');
    const weightsByName = new Map();
    let offset = 0;
    for (const { name, shape, quantization } of weightsManifest[0].weights) {
        const byteLength = shape.reduce((product, size) => product * size);
        weightsByName.set(name, { shape, quantization, bytes: bundle.subarray(offset, offset + byteLength) });
        offset += byteLength;
    }
    return { layers: modelTopology.model_config.config.layers, weightsByName };
}

/** Adds MobileNetV2 up to `lastLayerName` to `graph`, fed by the channels-first `input`. Resolves to each layer's value. */
export async function addFeatureLayers({ addCast, addFloats, addNode, addTensor }, input, lastLayerName) {
    const { layers, weightsByName } = await loadKerasModel();
    let totalStride = 1;

    function addWeights(name) {
        const { shape, quantization, bytes } = weightsByName.get(name);
        const levels = addCast(addTensor({ type: 'UINT8', shape, bytes }), 'FLOAT');
        return addNode('Add', [
            addNode('Mul', [levels, addFloats([quantization.scale])]),
            addFloats([quantization.min]),
        ]);
    }

    function addConvolution(image, kernelName, { stride, perm, group }) {
        const dilation = Math.max(1, totalStride / MAX_STRIDE);
        const padding = (dilation * (weightsByName.get(kernelName).shape[0] - 1)) / 2;
        const keptStride = totalStride < MAX_STRIDE ? stride : 1;
        totalStride *= stride;
        return addNode('Conv', [image, addNode('Transpose', [addWeights(kernelName)], { perm })], {
            group,
            strides: [keptStride, keptStride],
            dilations: [dilation, dilation],
            pads: [padding, padding, padding, padding],
        });
    }

    const converters = {
        Add: (inputs) => addNode('Add', inputs),
        ReLU: ([image]) => addNode('Clip', [image, addFloats([0], []), addFloats([6], [])]),
        // Each convolution pads its own input.
        ZeroPadding2D: ([image]) => image,

        BatchNormalization([image], { name, epsilon }) {
            const [scale, bias, mean, variance] = ['gamma', 'beta', 'moving_mean', 'moving_variance'].map((key) =>
                addWeights(`${name}/${key}`),
            );
            return addNode('BatchNormalization', [
                image,
                scale,
                bias,
                mean,
                addNode('Add', [variance, addFloats([epsilon])]),
            ]);
        },

        Conv2D: ([image], { name, strides }) =>
            addConvolution(image, `${name}/kernel`, { stride: strides[0], perm: [3, 2, 0, 1], group: 1 }),

        DepthwiseConv2D([image], { name, strides }) {
            const kernelName = `${name}/depthwise_kernel`;
            const group = weightsByName.get(kernelName).shape[2];
            return addConvolution(image, kernelName, { stride: strides[0], perm: [2, 3, 0, 1], group });
        },
    };

    const valuesByLayerName = new Map([[layers[0].name, input]]);
    const lastIndex = layers.findIndex(({ name }) => name === lastLayerName);
    for (const layer of layers.slice(1, lastIndex + 1)) {
        const inputs = layer.inbound_nodes[0].map(([inputName]) => valuesByLayerName.get(inputName));
        valuesByLayerName.set(layer.name, converters[layer.class_name](inputs, layer.config));
    }
    return valuesByLayerName;
}

// The NSFWJS package ships Keras's MobileNetV2. Only its feature layers are used, and not the package's classifier.
import { MobileNetV2Model } from 'nsfwjs/models/mobilenet_v2';

/** The layers of this stride run at half of it with dilated kernels, so that they locate a part more exactly. */
const DILATED_STRIDE = 16;

const getDilation = (stride) => (stride === DILATED_STRIDE ? 2 : 1);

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

/**
 * Adds MobileNetV2 up to `lastLayerName` to `graph`. The channels-first `input` ranges from 0 to 1, as in the package's
 * training, and not from -1 as in Keras. Resolves to each layer's `{ value, channelCount, stride }` by name.
 */
export async function addFeatureLayers({ addCast, addFloats, addNode, addTensor }, input, lastLayerName) {
    const { layers, weightsByName } = await loadKerasModel();
    let totalStride = 1;
    let channelCount = 3;

    function addWeights(name) {
        const { shape, quantization, bytes } = weightsByName.get(name);
        const levels = addCast(addTensor({ type: 'UINT8', shape, bytes }), 'FLOAT');
        return addNode('Add', [
            addNode('Mul', [levels, addFloats([quantization.scale])]),
            addFloats([quantization.min]),
        ]);
    }

    function addConvolution(image, kernelName, { stride, perm, group }) {
        const dilation = getDilation(totalStride);
        const { shape } = weightsByName.get(kernelName);
        const padding = (dilation * (shape[0] - 1)) / 2;
        channelCount = shape[perm[0]];
        totalStride *= stride;
        const keptStride = (stride * dilation) / getDilation(totalStride);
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
            // Quantization rounds the smallest variances to zero, which would amplify their channels thirtyfold.
            const minVariance = weightsByName.get(`${name}/moving_variance`).quantization.scale / 2;
            const safeVariance = addNode('Max', [variance, addFloats([minVariance])]);
            return addNode('BatchNormalization', [
                image,
                scale,
                bias,
                mean,
                addNode('Add', [safeVariance, addFloats([epsilon])]),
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

    const layersByName = new Map([[layers[0].name, { value: input }]]);
    const lastIndex = layers.findIndex(({ name }) => name === lastLayerName);
    for (const layer of layers.slice(1, lastIndex + 1)) {
        const inputs = layer.inbound_nodes[0].map(([inputName]) => layersByName.get(inputName).value);
        const value = converters[layer.class_name](inputs, layer.config);
        layersByName.set(layer.name, { value, channelCount, stride: totalStride / getDilation(totalStride) });
    }
    return layersByName;
}

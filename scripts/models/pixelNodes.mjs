import { createImageOperators } from './imageOperators.mjs';

const EXPOSURE = { level: 0.45, minLevel: 0.17 };
const MEAN_BGR = [103.939, 116.779, 123.68];
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

/** Adds the input `pixels`, RGBA bytes of `shape`. Returns their RGB values from 0 to 1, channels last. */
export function addColorInput(graph, shape) {
    const pixels = graph.addCast(graph.addInput('pixels', 'UINT8', shape), 'FLOAT');
    const [start, end, axis] = [0, 3, 3].map((value) => graph.addIntegers([value]));
    return graph.addNode('Div', [graph.addNode('Slice', [pixels, start, end, axis]), graph.addFloats([255])]);
}

/** Returns `colors` channels first, scaled as the models that were trained on ImageNet expect. */
export function addImageNetScaling({ addNode, addFloats, addChannelsFirst }, colors) {
    const centered = addNode('Sub', [addChannelsFirst(colors), addFloats(IMAGENET_MEAN, [3, 1, 1])]);
    return addNode('Div', [centered, addFloats(IMAGENET_DEVIATION, [3, 1, 1])]);
}

/** Lifts the shadows of a dark photo. Its level is a mean that is weighted by itself, so black margins do not count. */
export function addExposureCorrection(graph, colors) {
    const { addNode } = graph;
    const { add, divide, clip, square } = createImageOperators(graph);
    const level = divide(addNode('ReduceMean', [square(colors)]), add(addNode('ReduceMean', [colors]), 1e-4));
    const gamma = divide(Math.log(EXPOSURE.level), addNode('Log', [clip(level, EXPOSURE.minLevel, EXPOSURE.level)]));
    return addNode('Pow', [colors, gamma]);
}

/** Returns `colors` as blue, green and red levels from 0 to 255, less their means in ImageNet. */
export function addCenteredBgr({ addNode, addFloats, addIntegers }, colors) {
    const reversedColors = addNode('Gather', [colors, addIntegers([2, 1, 0])], { axis: 3 });
    return addNode('Sub', [addNode('Mul', [reversedColors, addFloats([255])]), addFloats(MEAN_BGR)]);
}

/** Adds an output of `probability` as one byte per pixel. */
export function addMaskOutput(graph, probability, name = 'mask') {
    const levels = graph.addNode('Round', [graph.addNode('Mul', [probability, graph.addFloats([255])])]);
    graph.addOutput(name, 'UINT8', graph.addCast(levels, 'UINT8'));
}

/** Adds the input `pixels`, RGBA bytes of `shape`. Returns their RGB values from 0 to 1, channels last. */
export function addColorInput(graph, shape) {
    const pixels = graph.addCast(graph.addInput('pixels', 'UINT8', shape), 'FLOAT');
    const [start, end, axis] = [0, 3, 3].map((value) => graph.addIntegers([value]));
    return graph.addNode('Div', [graph.addNode('Slice', [pixels, start, end, axis]), graph.addFloats([255])]);
}

/** Adds the output `mask`: `probability` as one byte per pixel. */
export function addMaskOutput(graph, probability) {
    const levels = graph.addNode('Round', [graph.addNode('Mul', [probability, graph.addFloats([255])])]);
    graph.addOutput('mask', 'UINT8', graph.addCast(levels, 'UINT8'));
}

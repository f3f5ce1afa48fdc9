const PROBE_BYTE_COUNT = 4096;

/** Returns the bytes in use in CanvasKit's heap: the address of its top, less the gaps below that. */
function measureHeapBytes() {
    const { Malloc, Free } = globalThis.CanvasKit;
    // A block too large for any gap lands at the top.
    const topBlock = Malloc(Uint8Array, 256e6);
    const probes = [];
    do {
        probes.push(Malloc(Uint8Array, PROBE_BYTE_COUNT));
    } while (probes.at(-1).byteOffset < topBlock.byteOffset);
    const byteCount = topBlock.byteOffset - probes.length * PROBE_BYTE_COUNT;
    [topBlock, ...probes].forEach((block) => Free(block));
    return byteCount;
}

// CommonJS, because both Node scripts and Jest load this file.
module.exports = { measureHeapBytes };

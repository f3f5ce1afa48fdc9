/** Encodes on the JavaScript thread, for the browser and Jest, which have no worklet runtimes. */
export function createInlineImageEncoder() {
    return { encodePng: async (image) => image.encodeToBytes() };
}

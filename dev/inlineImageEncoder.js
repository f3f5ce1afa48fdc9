import { encodeImage, rasterizePicture } from '../src/services/imageEncoder';

/** Works on the JavaScript thread, for the browser and Jest, which have no worklet runtimes. */
export function createInlineImageEncoder() {
    return {
        renderPicture: async (picture, surface) => rasterizePicture(picture, surface),
        encodePng: async (image) => encodeImage(image),
    };
}

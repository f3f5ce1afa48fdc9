import { createSampler, renderAlignedImage } from './patch';

export function readBoundaries(renderer, picture, space, pixelSize) {
    const image = renderAlignedImage(renderer, picture.boundaries, picture, space, pixelSize);
    return createSampler(renderer.readPixelMap(image), 0);
}

/** Returns samplers of the probability of each part of a person, in face space. */
export function readParts(renderer, picture, space, pixelSize) {
    const pixelMap = renderer.readPixelMap(renderAlignedImage(renderer, picture.parts, picture, space, pixelSize));
    const [getHair, getFace, getBody] = [0, 1, 2].map((channel) => createSampler(pixelMap, channel));
    return {
        getHair,
        getFace,
        getBody,
        /** Clothes, a hat, glasses or the background. */
        getOther: (x, y) => 1 - getHair(x, y) - getFace(x, y) - getBody(x, y),
    };
}

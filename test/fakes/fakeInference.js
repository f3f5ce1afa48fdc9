const PET_PART_NAMES = ['face', 'eye', 'dogNose', 'sideNose', 'catNose'];

const isRed = (pixels, offset) => pixels[offset] > 2 * pixels[offset + 1] && pixels[offset] > 2 * pixels[offset + 2];

/**
 * Finds no face and no pet. With `hasSubject`, whatever is red is the subject, such as the disc of the sample photo.
 */
export function createFakeInference({ hasSubject = false } = {}) {
    const models = {
        animalSegmenter: (pixels) => ({
            mask: new Uint8Array(pixels.length / 4),
            people: new Uint8Array(pixels.length / 4),
        }),
        // Finds no boundaries, and has no opinion on the subject.
        boundaryDetector: (pixels) => ({
            boundaries: new Uint8Array(pixels.length / 16),
            subject: new Uint8Array(pixels.length / 64).fill(128),
        }),
        faceDetector: () => ({ regressors: new Float32Array(0), scores: new Float32Array(0) }),
        imageClassifier: () => ({ probabilities: new Float32Array(1000) }),
        // Passes on the mask, which is the second image.
        maskRefiner: (pixels) => ({ mask: pixels.subarray(pixels.length / 2).filter((_, offset) => offset % 4 === 0) }),
        objectDetector: () => ({ scores: new Float32Array(0) }),
        petPartDetector: () => Object.fromEntries(PET_PART_NAMES.map((name) => [name, new Float32Array(0)])),
        subjectSegmenter: (pixels) => ({
            mask: new Uint8Array(pixels.length / 4).map((_, index) =>
                hasSubject && isRed(pixels, 4 * index) ? 255 : 0,
            ),
        }),
    };
    return { runModel: jest.fn(async (modelName, { pixels }) => models[modelName](pixels.data)) };
}

const decodeAngle = (byte) => (byte / 255 - 0.5) * Math.PI;

/** The unit normal for each byte that the shaders' encodeNormal writes. */
export const NORMAL_X = Array.from({ length: 256 }, (_, byte) => Math.cos(decodeAngle(byte)));
export const NORMAL_Y = Array.from({ length: 256 }, (_, byte) => Math.sin(decodeAngle(byte)));

/** The spacing of the grid from which peaks are approached. Finer features are too small to draw. */
const PEAK_GRID_SPACING = 3;

/** Returns the pixel indices of the local maxima of red that reach `minValue`, highest first. */
export function findPeaks({ width, height, data }, minValue) {
    const indicesByValue = Array.from({ length: 256 }, () => []);
    const isVisited = new Uint8Array(width * height);

    function climbToPeak(startIndex) {
        let index = startIndex;
        while (!isVisited[index]) {
            isVisited[index] = 1;
            const horizontal = data[4 * index - 4] > data[4 * index + 4] ? index - 1 : index + 1;
            const vertical = data[4 * (index - width)] > data[4 * (index + width)] ? index - width : index + width;
            const highest = data[4 * vertical] > data[4 * horizontal] ? vertical : horizontal;
            if (data[4 * highest] > data[4 * index]) {
                index = highest;
            } else {
                indicesByValue[data[4 * index]].push(index);
            }
        }
    }

    for (let y = 1; y < height - 1; y += PEAK_GRID_SPACING) {
        for (let index = y * width + 1, end = (y + 1) * width - 1; index < end; index += PEAK_GRID_SPACING) {
            if (data[4 * index] >= minValue) {
                climbToPeak(index);
            }
        }
    }
    return indicesByValue.reverse().flat();
}

/** Returns 1 in the middle of the picture, where the subject usually is, and less toward its corners. */
export function getCenterWeight({ width, height }, x, y, falloff) {
    const offsetX = (2 * x) / width - 1;
    const offsetY = (2 * y) / height - 1;
    return 1 / (1 + falloff * (offsetX * offsetX + offsetY * offsetY));
}

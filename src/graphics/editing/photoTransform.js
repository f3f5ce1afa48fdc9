// Photo units are those of the upright, uncropped photo with a long edge of RASTER_LONG_EDGE.
// A transform is `{ quarterTurns, scale, x, y }`: clockwise turns and a scale about the origin, then a translation.
import { getRotatedSize } from '../../utilities/create/framing';
import { getRasterSize, RASTER_LONG_EDGE } from '../page/pageSize';

const COSINES = [1, 0, -1, 0];
const SINES = [0, 1, 0, -1];

export function getPhotoSize(image) {
    return getRasterSize({ width: image.width(), height: image.height() });
}

export function mapPoints(points, { quarterTurns, scale, x, y }) {
    const cosine = scale * COSINES[quarterTurns];
    const sine = scale * SINES[quarterTurns];
    return points.map((point) => ({
        x: cosine * point.x - sine * point.y + x,
        y: sine * point.x + cosine * point.y + y,
    }));
}

/** Returns the transform that applies `first` and then `second`. */
export function composeTransforms(first, second) {
    const [translation] = mapPoints([first], second);
    return {
        quarterTurns: (first.quarterTurns + second.quarterTurns) % 4,
        scale: first.scale * second.scale,
        ...translation,
    };
}

export function invertTransform({ quarterTurns, scale, x, y }) {
    return composeTransforms(
        { quarterTurns: 0, scale: 1, x: -x, y: -y },
        { quarterTurns: (4 - quarterTurns) % 4, scale: 1 / scale, x: 0, y: 0 },
    );
}

/** Returns the `size` of the part of a photo that `framing` shows, and the `transform` from photo units to it. */
export function getFramedView(photoSize, { quarterTurns, crop }) {
    const { width, height } = getRotatedSize(photoSize, quarterTurns);
    const cropSize = { width: (crop.right - crop.left) * width, height: (crop.bottom - crop.top) * height };
    const scale = RASTER_LONG_EDGE / Math.max(cropSize.width, cropSize.height);
    const transform = composeTransforms(
        { quarterTurns: 0, scale: 1, x: -photoSize.width / 2, y: -photoSize.height / 2 },
        { quarterTurns, scale, x: (0.5 - crop.left) * width * scale, y: (0.5 - crop.top) * height * scale },
    );
    return { size: getRasterSize(cropSize), transform };
}

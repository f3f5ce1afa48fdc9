import { createRange } from '../../../utilities/math/series';
import { getBounds } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { findRuns, POINT_SPACING } from '../lines/line';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

/** In working pixels, at Standard. */
const FEATHER_WIDTH = 70;

/** Returns staggered rows of round feathers behind a bird's head, where `layout` has room, as `{ line, weight }`. */
export function listFeathers(layout, { picture, size }, { spacingFactor }) {
    const [bird] = picture.animals;
    const { left, right, bottom } = getBounds(picture.silhouette.flat());
    const [eye, body] = toWorkingPixels([bird.center, { x: (left + right) / 2, y: bottom }], size);
    const bearing = Math.atan2(body.y - eye.y, body.x - eye.x);
    const headSize = bird.size / getPixelLength(size);
    const width = Math.min(FEATHER_WIDTH, (FEATHER_WIDTH + headSize) / 2.5) * spacingFactor;

    function outlineFeather(radius, offset) {
        return createRange(0, Math.PI, Math.PI / 40).map((phase) => {
            const angle = bearing + (width * (offset + Math.cos(phase) / 2)) / radius;
            const distance = radius + 0.7 * width * Math.sin(phase);
            return movePoint(eye, distance * Math.cos(angle), distance * Math.sin(angle));
        });
    }

    const isFree = (point) => layout.isDrawable(point) && !layout.hasLineNear(point, POINT_SPACING);
    return createRange(1.45 * headSize, Math.hypot(size.width, size.height), 0.74 * width)
        .flatMap((radius, rowIndex) => {
            const sideCount = Math.round((0.75 * radius) / width);
            return createRange(-sideCount, sideCount).map((index) =>
                outlineFeather(radius, index + (rowIndex % 2) / 2),
            );
        })
        .filter((feather) => layout.isDrawable(feather[0]) || layout.isDrawable(feather[feather.length - 1]))
        .flatMap((feather) =>
            findRuns(feather, isFree)
                .filter(({ start, end }) => end - start > 0.35 * feather.length)
                .map(({ start, end }) => ({ line: feather.slice(start, end), weight: 1.6 })),
        );
}

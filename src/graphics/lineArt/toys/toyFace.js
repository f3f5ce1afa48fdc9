import { getDistance, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { createEllipse, movePoint } from '../../drawing/shapes';
import { getPixelLength, sampleColor } from '../workingPixels';

/** In bytes. A stitched nose is darker than this. */
const MAX_NOSE_LIGHTNESS = 90;
/** The distances below the eyes at which a nose is searched for, in multiples of the distance between them. */
const NOSE_DEPTHS = Array.from({ length: 50 }, (_, index) => 0.2 + index / 20);
/** The right half of the mouth, from the bottom of the nose, in multiples of the mouth's size. */
// prettier-ignore
const LIP = [[0, 0.3], [0.25, 0.58], [0.62, 0.58], [0.95, 0.25]];

/** Returns the nose of a soft toy with two eye spots as `{ x, y, radius, eyeDistance }`, in picture units, or null. */
export function measureToyFace(results) {
    const { eyeSpots, coat, size } = results;
    if (eyeSpots.length !== 2 || (coat !== 'short' && coat !== 'plush')) {
        return null;
    }
    const center = interpolatePoints(...eyeSpots, 0.5);
    const eyeDistance = getDistance(...eyeSpots);
    const pixelLength = getPixelLength(size);
    const isDark = (depth) =>
        sampleColor(results, { x: center.x / pixelLength, y: (center.y + depth * eyeDistance) / pixelLength })
            .lightness < MAX_NOSE_LIGHTNESS;
    const top = NOSE_DEPTHS.find((depth) => depth * eyeDistance < 10 * eyeSpots[0].radius && isDark(depth));
    const bottom = NOSE_DEPTHS.find((depth) => depth > top && !isDark(depth));
    // A toy without a nose gets a small one.
    const [depth, radius] = bottom - top > 0.25 ? [(top + bottom) / 2, (bottom - top) / 2] : [0.25, 0.07];
    return { ...movePoint(center, 0, depth * eyeDistance), radius: radius * eyeDistance, eyeDistance };
}

/** Returns `{ ink, clearContours }` for the nose and the smile of a toy's `face`, which may be null. */
export function drawToyFace(face, { widths }) {
    if (!face) {
        return { ink: { strokes: [], fills: [] }, clearContours: [] };
    }
    const radius = 0.7 * face.radius;
    const nose = movePoint(face, 0, radius - face.radius);
    const mouthSize = face.radius + face.eyeDistance / 6;
    const toPoint = (x, y) => movePoint(nose, x * mouthSize, radius + y * mouthSize);
    const lips = [1, -1].map((side) => [
        toPoint(0, 0),
        ...interpolateSpline(
            LIP.map(([x, y]) => toPoint(side * x, y)),
            8,
        ),
    ]);
    const highlight = createEllipse(movePoint(nose, 0, -radius / 2), radius / 2, radius / 5);
    const muzzle = createEllipse(movePoint(nose, 0, 0.3 * mouthSize), 1.55 * mouthSize, 1.15 * mouthSize, 48);
    return {
        ink: {
            strokes: [...lips, [...muzzle, muzzle[0]]].map((points) => ({
                points,
                width: widths.outline,
                isClosed: false,
            })),
            fills: [[createEllipse(nose, 1.35 * radius, radius, 48), highlight]],
        },
        clearContours: [
            createEllipse(
                face,
                1.1 * face.radius + 0.65 * face.eyeDistance,
                1.2 * face.radius + 0.4 * face.eyeDistance,
            ),
        ],
    };
}

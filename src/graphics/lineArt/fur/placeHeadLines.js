import { getDirection, interpolatePoints, smoothCurve } from '../../drawing/curves';
import { joinEnds } from '../layout/lineLayout';
import { getLineLength, resampleLine } from '../lines/line';
import { isInMask } from '../workingPixels';
import { frayLine } from './frayLine';

/** In head sizes: half the width of a furry face, and how far its edge lies below the muzzle. */
const CAT_JAW = { halfWidth: 1.2, depth: 0.68 };
const DOG_JAW = { halfWidth: 1.4, depth: 1.05 };
/** The sine of the angle by which a head may be turned and still have a round jaw. */
const MAX_TURN = 0.4;
/** The extra clearance of these lines, in working pixels. */
const MARGIN = 8;

/** Returns half an ellipse from cheek to cheek, clockwise on the page. */
function createJaw({ x, y, size, muzzle, across, isCat }) {
    const { halfWidth, depth } = isCat ? CAT_JAW : DOG_JAW;
    const muzzleRight = (muzzle.x - x) * across.x + (muzzle.y - y) * across.y;
    const muzzleDown = (muzzle.y - y) * across.x - (muzzle.x - x) * across.y;
    return Array.from({ length: 27 }, (_, index) => {
        const angle = Math.PI / 2 + (index - 13) / 9;
        // The chin follows a turned muzzle, and the cheeks move the other way.
        const right = halfWidth * size * Math.cos(angle) + muzzleRight * (2 * Math.sin(angle) - 1.5);
        const down = (muzzleDown + depth * size) * (0.25 + 0.75 * Math.sin(angle));
        return { x: x + right * across.x - down * across.y, y: y + right * across.y + down * across.x };
    });
}

function placeJaw(layout, head, results) {
    const { x, y } = getDirection(head, head.nose);
    const isFacingViewer = !head.isProfile && Math.abs(x * head.across.x + y * head.across.y) < MAX_TURN;
    const jaw = createJaw(head);
    if (
        !isFacingViewer ||
        jaw.some(({ y: pointY }) => pointY > results.size.height - 2 * MARGIN) ||
        !(head.isCat || results.coat === 'long')
    ) {
        return [];
    }
    return layout
        .cutLine(resampleLine(jaw), MARGIN, (point) => isInMask(results, point))
        .filter((line) => getLineLength(line) > head.size)
        .map((line) => {
            const stroke = joinEnds(
                line,
                [0, 1].map((side) => layout.findTarget(line, side, 1.1 * head.size, 1.5)),
            );
            layout.addLine(stroke.line, MARGIN);
            return {
                ...stroke,
                line: results.coat === 'long' ? frayLine(stroke.line, results) : stroke.line,
                isOutline: true,
            };
        });
}

function placeInnerEar(layout, ear) {
    const base = interpolatePoints(ear[0], ear[ear.length - 1], 0.5);
    const center = interpolatePoints(base, ear[ear.length >> 1], 0.2);
    const line = resampleLine(
        smoothCurve(ear, 2).map((point) => ({ ...interpolatePoints(center, point, 0.55), salience: 2 })),
    );
    layout.addLine(line, MARGIN);
    return { line, isJoined: [false, false] };
}

/**
 * Fur hides two lines that every drawing of a pet has: the inside of a pointed ear, and the jaw between head and chest.
 * Adds them to `layout` and returns them as strokes.
 */
export function placeHeadLines(layout, results) {
    return results.petHeads.flatMap((head) => [
        ...head.ears.map((ear) => placeInnerEar(layout, ear)),
        ...placeJaw(layout, head, results),
    ]);
}

// The long hair on the muzzle of a terrier, a Havanese or a poodle's cross.
import { getBounds, interpolateSpline } from '../../drawing/curves';
import { createShape, reverseCurve } from '../../drawing/shapes';
import { createPart, CURVE_SPACING, MARGINS, setMargin } from '../anatomy/parts';
import { SIDES } from '../featureKit/faceSpace';
import { placeShape } from './headSpace';

// Shapes are of the right side, from the center of the nose, in the beard's half width and its depth.
/** The edges between the tips and the notches of the locks, from the bridge of the nose to below the chin. */
// prettier-ignore
const EDGES = [
    [[0.1, -0.36], [0.45, -0.33], [0.82, -0.05], [1.08, 0.36]],
    [[1.08, 0.36], [0.92, 0.3]],
    [[0.92, 0.3], [0.97, 0.52], [0.9, 0.76]],
    [[0.9, 0.76], [0.76, 0.64]],
    [[0.76, 0.64], [0.7, 0.84], [0.52, 1]],
    [[0.52, 1], [0.44, 0.86]],
    [[0.44, 0.86], [0.26, 1], [0, 1.1]],
].map(createShape);
// prettier-ignore
const STRANDS = [
    [[0.38, -0.12], [0.6, 0.04], [0.76, 0.32]],
    [[0.36, 0.1], [0.5, 0.22], [0.58, 0.4]],
].map(createShape);

/** Returns the part for the beard of a `head` that is not in profile. */
export function outlineBeard({ nose, mouth, turn }) {
    const radiusY = getBounds(mouth.chin).bottom + MARGINS.leg - nose.y;
    const placeSide = (shapes, side) =>
        shapes.map((shape) => placeShape(shape, { ...nose, radiusX: 35 * (side - 0.6 * turn), radiusY }));
    const [left, right] = SIDES.map((side) =>
        placeSide(EDGES, side).flatMap((edge) => interpolateSpline(edge, CURVE_SPACING).slice(1)),
    );
    return createPart(setMargin([...left, ...reverseCurve(right).slice(1)], 0), {
        ends: ['free', 'free'],
        isSoft: false,
        folds: SIDES.flatMap((side) => placeSide(STRANDS, side)),
    });
}

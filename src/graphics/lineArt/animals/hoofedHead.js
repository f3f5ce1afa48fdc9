// Seen from the front, the head of a cow or a horse is drawn from its usual shape, without tags, halter or stray hair.
import { createRange, findBest } from '../../../utilities/math/series';
import { subtractContours, uniteContours } from '../../drawing/clipping';
import { interpolateSpline } from '../../drawing/curves';
import {
    createArch,
    createShape,
    getCentroid,
    mirrorShape,
    movePoint,
    positionShape,
    reverseCurve,
} from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';

// The skull's right side and the forelock are in half distances of the eyes, from the point between them.
// prettier-ignore
const SKULL = createShape([[0.4, -1.85], [1, -1.5], [1.22, -0.8], [1.36, 0], [1.16, 0.8]]);
// prettier-ignore
const FORELOCK = createShape([[1, -1.5], [0.6, -1.36], [0.2, -1.3], [-0.2, -1.3], [-0.6, -1.36], [-1, -1.5]]);
/** From its root along y, in its length. */
// prettier-ignore
const EAR = mirrorShape(createShape([[0.1, -0.2], [0.27, 0.2], [0.32, 0.55], [0.17, 0.88], [0, 1]]));

/** Returns the outline and the inside of the best supported ear on one `side`, between level and upright. */
function fitEar({ rateCurve, isOnSubject }, placeShape, side, unit) {
    const ears = createRange(0, 1.4, 0.2).flatMap((angle) => {
        const [origin] = placeShape([{ x: 1.22 - 0.3 * angle, y: -0.7 - 0.65 * angle }], side);
        const down = { x: side * Math.cos(angle), y: -Math.sin(angle) };
        return createRange(1.1, 2.3, 0.2).map((length) => createFaceSpace({ origin, down, scale: length * unit }));
    });
    const { item: space } = findBest(ears, ({ toPicture }) => {
        const points = EAR.map(toPicture);
        return rateCurve(points) + (isOnSubject(getCentroid(points)) ? 1 : 0);
    });
    return [EAR, positionShape(EAR, { x: 0, y: 0 }, 0.52, 0.78)].map((shape) =>
        interpolateSpline(shape.map(space.toPicture), 1),
    );
}

/** Returns the `lines` and `region` of a head, both empty if it is turned. `muzzle` is an oval with `contours`. */
export function outlineHoofedHead(edges, eyes, muzzle) {
    const unit = (eyes[1].x - eyes[0].x) / 2;
    if (Math.abs(muzzle.x - getCentroid(eyes).x) > unit / 2) {
        return { lines: [], region: [] };
    }
    const placeShape = (shape, side) => positionShape(shape, getCentroid(eyes), side * unit, unit);
    const [left, right] = [-1, 1].map((side) => ({
        edge: [...placeShape(SKULL, side), movePoint(muzzle, 0.92 * side * muzzle.radius, 0)],
        ear: fitEar(edges, placeShape, side, unit),
    }));
    const skull = interpolateSpline([...reverseCurve(left.edge), ...right.edge], 1);
    const forelock = placeShape(FORELOCK, 1).flatMap((point, index, points) =>
        points[index + 1] ? interpolateSpline(createArch(point, points[index + 1], { sag: unit / 6 }), 1) : [],
    );
    const ears = [...left.ear, ...right.ear];
    const earLines = ears.flatMap((ear) => subtractContours([ear], [skull])).map((points) => [...points, points[0]]);
    return {
        lines: [skull, forelock, ...earLines],
        region: uniteContours([skull, ...ears, ...muzzle.contours].map((contour) => [contour])),
    };
}

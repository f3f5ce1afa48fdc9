import { getDirection, getDistance, interpolatePoints, resampleCurve } from '../../../../../drawing/curves';
import { mapRegion, movePoint } from '../../../../../drawing/shapes';
import { createCurve, createLayer, mapLayer } from '../../../../layers';
import { curlCurve } from '../../../curls';
import { drawSkirt } from '../skirt';
import { createTorsoPlacer } from './stances';

const PLEAT_COUNT = 4;

/** Returns the Layer of the skirt of ../skirt.js on the near and the far of `legs`, shortened to show the knees. */
export function drawHangingSkirt(legs, stance, outfit, build) {
    const shortLegs = legs.map(([hip, knee]) => [hip, interpolatePoints(hip, knee, 0.75)]);
    const uprightLegs = mapRegion(shortLegs, createTorsoPlacer({ torsoAngle: -stance.torsoAngle }));
    return mapLayer(
        drawSkirt(uprightLegs, outfit, { ...build, waistX: 0.9 * build.waistX }),
        createTorsoPlacer(stance),
    );
}

/** Returns the point at a `share` of the way down a thigh, and at `offset` in front of it. */
function locateOnThigh([hip, knee], share, offset) {
    const { x, y } = getDirection(hip, knee);
    return movePoint(interpolatePoints(hip, knee, share), offset * y, -offset * x);
}

/** On bent hips, a skirt runs from the waist around the seat, and ends across the thighs. */
export function drawDrapedSkirt([nearLeg, farLeg = nearLeg], stance, { waistX, torsoLength, legRadius }) {
    const locateOnTorso = (across, down) => createTorsoPlacer(stance)({ x: across * waistX, y: down * torsoLength });
    const [hip] = nearLeg;
    const [hemStart, hemEnd] = [
        locateOnThigh(farLeg, 0.8, 1.9 * legRadius),
        locateOnThigh(nearLeg, 0.8, -1.5 * legRadius),
    ];
    const underside = locateOnThigh(nearLeg, hemEnd.x > hip.x ? -0.1 : 0.7, -1.5 * legRadius);
    const seat = createCurve([locateOnTorso(-0.76, 0.62), locateOnTorso(-1.25, 1), underside, hemEnd]);
    const belly = locateOnTorso(0.88, 0.62);
    const lap = createCurve([hemStart, interpolatePoints(interpolatePoints(hemStart, belly, 0.6), hip, 0.1), belly]);
    const hem = createCurve([hemStart, interpolatePoints(hip, interpolatePoints(hemStart, hemEnd, 0.5), 1.15), hemEnd]);
    const pleatWidth = getDistance(hemStart, hemEnd) / PLEAT_COUNT;
    const notches = resampleCurve(hem, pleatWidth)
        .slice(1, -1)
        .map((end) => [interpolatePoints(locateOnTorso(0, 0.8), end, 0.3), end]);
    return createLayer([...seat, ...curlCurve(hem, pleatWidth).reverse(), ...lap], { notches });
}

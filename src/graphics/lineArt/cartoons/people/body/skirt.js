import { createRange } from '../../../../../utilities/math/series';
import { createArch, createEllipse, reverseCurve } from '../../../../drawing/shapes';
import { closeCurve, createCurve, createLayer } from '../../../layers';
import { drawCover } from './patterns';

const PLEAT_COUNT = 5;

export const hasSkirt = ({ legwear }) => legwear === 'skirt' || legwear === 'gown';

/** A skirt flares from the waist until it covers the knees of `legs`, or their shins if it is a gown. */
export function drawSkirt(legs, { legwear, pattern }, { radius, waistX, torsoLength, legBoneLength }) {
    const [leftKnee, rightKnee] = legs.map(([, knee]) => knee);
    const waist = { x: 0.92 * waistX, y: 0.62 * torsoLength };
    const kneeY = Math.max(leftKnee.y, rightKnee.y, torsoLength + 1.6 * radius);
    const bottom = kneeY + (legwear === 'gown' ? 0.72 * (kneeY - torsoLength) : -0.15 * legBoneLength);
    const corner = { x: waist.x + 0.9 * radius + 0.3 * (bottom - waist.y), y: bottom };
    const sway = (leftKnee.x + rightKnee.x) / 3;
    const placePoint = (across, down) => ({
        x: across * (waist.x + (corner.x - waist.x) * down ** 0.8) + sway * down,
        y: waist.y + down * (corner.y - waist.y + 0.16 * corner.x * (1 - across ** 2) - (sway * across) / 3),
    });
    const createPleat = (across, downs = [0, 0.3, 0.65, 1]) =>
        createCurve(downs.map((down) => placePoint(across, down)));
    const pleats = createRange(-1, 1, 2 / PLEAT_COUNT);
    const createHem = (down) =>
        pleats
            .slice(1)
            .flatMap((across, index) =>
                createArch(placePoint(pleats[index], down), placePoint(across, down), { sag: radius / 3 }),
            );
    const contour = [...createPleat(-1), ...createHem(1), ...reverseCurve(createPleat(1))];
    const hemShare = 1 - radius / (bottom - waist.y);
    return createLayer(
        contour,
        drawCover(pattern, contour, radius) ?? {
            seams: [createHem(hemShare)],
            folds: pleats.slice(1, -1).map((across) => createPleat(across, [0.05, 0.4, hemShare])),
            ornaments: pleats
                .slice(1)
                .flatMap((across) =>
                    [0.55, 0.85].map((share) =>
                        closeCurve(
                            createEllipse(
                                placePoint(across - 1 / PLEAT_COUNT, share * hemShare),
                                radius / 3,
                                radius / 3,
                                14,
                            ),
                        ),
                    ),
                ),
        },
    );
}

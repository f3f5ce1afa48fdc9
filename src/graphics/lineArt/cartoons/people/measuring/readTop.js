// The clothes on a torso are told apart by the colors of its zones.
import { createRange, getMean, getMedian } from '../../../../../utilities/math/series';
import { interpolatePoints } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { compareMaterials } from '../../../materials';
import { isPink } from './rateFemininity';

/** The columns of each zone, in half widths of the shoulders, and its range of rows, in lengths of the torso. */
const ZONES = {
    throat: { columns: [-0.15, 0, 0.15], rows: [-0.1, 0.14] },
    chest: { columns: [-0.4, -0.2, 0, 0.2, 0.4], rows: [0.14, 0.55] },
    placket: { columns: [-0.1, 0.1], rows: [0.2, 0.7] },
    belly: { columns: [-0.4, 0, 0.4], rows: [0.6, 0.8] },
    lap: { columns: [-0.4, 0.4], rows: [1, 1.2] },
    left: { columns: [-0.75, -0.6], rows: [0.2, 0.6] },
    right: { columns: [0.6, 0.75], rows: [0.2, 0.6] },
    leftShoulder: { columns: [-1.1, -0.95], rows: [0, 0.12] },
    rightShoulder: { columns: [0.95, 1.1], rows: [0, 0.12] },
};
const SAMPLE_SPACING = 7;
/** In fewer samples, one hem or the top of a print passes for stripes. */
const MIN_STRIPED_COUNT = 20;
/** The mean change of material between two samples of a print. Folds and shadows cause less. */
const MIN_CHANGES = { stripes: 0.13, print: 0.2, dots: 0.3 };
/** Results of compareMaterials. */
const DIFFERENCES = { same: 0.35, other: 0.6 };

const getMedianColor = (colors) =>
    Object.fromEntries(
        ['lightness', 'redness', 'yellowness'].map((name) => [name, getMedian(colors.map((color) => color[name]))]),
    );

/** Returns the median `color` of the cloth in a zone, and how much it changes `across` and `down`. */
function readZone({ columns, rows }, { arms: [[left], [right]], torsoLength, radius, isCloth, getColor }) {
    const halfWidth = Math.max(2 * radius, (right.x - left.x) / 2);
    const points = createRange(rows[0] * torsoLength, rows[1] * torsoLength, SAMPLE_SPACING).flatMap((y) =>
        columns.map((share) => ({ x: share * halfWidth, y })),
    );
    const clothPoints = points.filter((point) => isCloth(point) && isCloth(movePoint(point, 0, SAMPLE_SPACING)));
    const colors = clothPoints.map(getColor);
    const measureChange = (dx, dy) =>
        getMean(
            clothPoints.map((point, index) =>
                Math.min(1, compareMaterials(colors[index], getColor(movePoint(point, dx, dy)))),
            ),
        );
    return {
        color: getMedianColor(colors),
        count: colors.length,
        across: measureChange(SAMPLE_SPACING, 0),
        down: measureChange(0, SAMPLE_SPACING),
    };
}

// Both are false if a zone shows no cloth.
const isSame = (first, second) => compareMaterials(first.color, second.color) < DIFFERENCES.same;
const isOther = (first, second) => compareMaterials(first.color, second.color) > DIFFERENCES.other;

/** Returns the zone of each upper arm. */
function readSleeveZones({ arms, isCloth, isSkin, getColor }) {
    return arms.map(([shoulder, elbow]) => {
        const points = createRange(0.1, 0.5, 0.1).map((share) => interpolatePoints(shoulder, elbow, share));
        return { color: getMedianColor(points.some(isSkin) ? [] : points.filter(isCloth).map(getColor)) };
    });
}

/** Returns 'open' for a jacket over another shirt, 'bib' for something without sleeves over one, or null. */
function findLayering({ throat, placket, belly, lap, left, right, leftShoulder, rightShoulder }, sleeves, { bib }) {
    const shoulders = [leftShoulder, rightShoulder];
    // Straps can hide the shoulders, and one sleeve alone is little evidence.
    const hasOtherSleeves =
        bib > 0.05 && sleeves.some((zone) => isOther(zone, belly)) && !sleeves.some((zone) => isSame(zone, belly));
    const hasOtherShoulders =
        !isOther(...shoulders) && shoulders.every((zone) => isOther(zone, belly) && isOther(zone, placket));
    if (isSame(belly, lap) && !isOther(placket, belly) && (hasOtherSleeves || hasOtherShoulders)) {
        return 'bib';
    }
    return isSame(left, right) && [left, right, ...shoulders].every((zone) => isOther(zone, throat)) ? 'open' : null;
}

function findPattern({ chest, belly, left, right, leftShoulder, rightShoulder }) {
    const isStriped = ({ across, down }) => down > Math.max(MIN_CHANGES.stripes, 1.8 * across);
    if (
        (isStriped(chest) && chest.count > MIN_STRIPED_COUNT) ||
        (chest.down > chest.across && [left, right].every(isStriped))
    ) {
        return 'stripes';
    }
    if (!(getMean([chest.across, chest.down]) > MIN_CHANGES.print)) {
        return 'plain';
    }
    if (
        [belly, left, right].every(({ down }) => down > MIN_CHANGES.dots) &&
        leftShoulder.down + rightShoulder.down > 1.5 * MIN_CHANGES.dots
    ) {
        return 'dots';
    }
    return 'emblem';
}

/**
 * Returns the `layering` and the `pattern` of readOutfit.js, and whether the clothes are of one piece, as `isOnePiece`.
 */
export function readTop(person) {
    const zones = Object.fromEntries(Object.entries(ZONES).map(([name, zone]) => [name, readZone(zone, person)]));
    const sleeves = readSleeveZones(person);
    const emblem = isPink(zones.chest.color) ? 'heart' : 'star';
    const fabric = person.fabric ?? findPattern(zones);
    const pattern = fabric === 'emblem' ? emblem : fabric;
    return {
        // The median color of stripes is that of either.
        layering: pattern === 'stripes' ? null : findLayering(zones, sleeves, person.garments),
        pattern,
        hasLightSleeves: sleeves.every(({ color }) => color.lightness > zones.chest.color.lightness + 60),
        isOnePiece: isSame(zones.belly, zones.lap),
    };
}

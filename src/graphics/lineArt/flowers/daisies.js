import { createRange } from '../../../utilities/math/series';
import { createEllipse, movePoint } from '../../drawing/shapes';
import { joinLayers, stackLayers, transformLayer } from '../../drawing/stackLayers';
import { closeCurve, createLayer, mirrorCurve, traceEdge } from '../layers';
import { getPixelLength, toPictureUnits } from '../workingPixels';
import { findDaisies } from './findDaisies';

const DISK_RADIUS = 40;
/** In each of two rows. */
const PETAL_COUNT = 11;
/** Petals cycle through these factors on their length, since equal ones look artificial. */
const LENGTH_FACTORS = [1, 0.94, 1.03, 0.97];
/** In picture units. */
const SEED_SPACING = 46;
const GOLDEN_ANGLE = 2.39996;

function drawPetal(length) {
    const width = 0.145 * length;
    // prettier-ignore
    const side = traceEdge([[[0.1 * width, 0.1 * length], [0.6 * width, 0.4 * length], [width, 0.72 * length], [0.6 * width, 0.93 * length], [0, length]]], 6);
    const vein = [0, DISK_RADIUS + 0.4 * (length - DISK_RADIUS)].map((y) => ({ x: 0, y }));
    return createLayer(mirrorCurve(side), { ornaments: [vein] });
}

function drawDisk(scale) {
    const spacing = Math.max(SEED_SPACING / scale, DISK_RADIUS / 7);
    const seeds = createRange(0, (DISK_RADIUS / spacing - 0.9) ** 2 - 0.5).map((index) => {
        const [radius, angle] = [spacing * Math.sqrt(index + 0.5), index * GOLDEN_ANGLE];
        const center = movePoint({ x: 0, y: 0 }, radius * Math.cos(angle), radius * Math.sin(angle));
        return closeCurve(createEllipse(center, spacing / 2, spacing / 2, 14));
    });
    return createLayer(createEllipse({ x: 0, y: 0 }, DISK_RADIUS, DISK_RADIUS, 48), { trims: seeds });
}

function drawDaisy({ reach, radius, ...center }, size) {
    const scale = (radius * getPixelLength(size)) / DISK_RADIUS;
    const drawRow = (offset) =>
        joinLayers(
            createRange(0, PETAL_COUNT - 1).map((index) =>
                transformLayer(drawPetal(reach * DISK_RADIUS * LENGTH_FACTORS[index % LENGTH_FACTORS.length]), {
                    angle: (360 * (index + offset)) / PETAL_COUNT,
                }),
            ),
        );
    return transformLayer(stackLayers([drawRow(0), drawRow(0.5), drawDisk(scale)]), {
        ...toPictureUnits([center], size)[0],
        scale,
    });
}

/** Returns the Layers of the daisies in a photo of them, from back to front, in picture units. */
export function drawDaisies(results) {
    return findDaisies(results)
        .map((daisy) => drawDaisy(daisy, results.size))
        .reverse();
}

// A panel is a drawing of the whole page that is symmetric about the y axis: `{ layer, slots, hasScatter }`. Only its
// right half has to be drawn. A slot `{ x, y, role }` is a position that the generator fills, mirrored likewise.
import { FRAME, FRAME_STROKE, PAGE_SIZE } from '../../src/graphics/daily/partSizes';
import { unpackInk } from '../../src/graphics/daily/placeInk';
import { intersectInk, offsetContours, uniteContours } from '../../src/graphics/drawing/clipping';
import { containsPoint, getDistance, simplifyCurve } from '../../src/graphics/drawing/curves';
import { outlineRegion } from '../../src/graphics/drawing/stackLayers';
import { createClearanceField } from './clearance.mjs';
import { measureInk, packInk, roundToTenth } from './packInk.mjs';
import { addMirrorImage, cutAndMerge, drawShape, joinShapes, mapRange } from './shapes.mjs';

export const MIN_AREA_RADIUS = 6.5;
/** The frame cuts long, thin areas, whose radius by area and perimeter overstates their width. */
const MIN_EDGE_AREA_RADIUS = 8;
/** A region with a smaller radius that merging has left is inked. */
const MAX_SPECK_RADIUS = 3.3;
const TOLERANCE = 0.18;
const RIGHT_HALF = drawShape('M-0.1-600H420V600H-0.1Z').cover;
const SCATTER = { gridStep: 12, minRadius: 33, maxRadius: 96, gap: 22 };

function inkSpeck({ listPoints }) {
    const drawPixel = ({ x, y }) => [
        [
            { x: x - 1, y },
            { x, y: y - 1 },
            { x: x + 1, y },
            { x, y: y + 1 },
        ],
    ];
    return offsetContours(uniteContours(listPoints().map(drawPixel)), 1);
}

/** Fills the open paper with slots, the largest first. */
function scatterSlots(getClearance, cover, fixedSlots) {
    const { gridStep, minRadius, maxRadius, gap } = SCATTER;
    const avoidSlot = (circles, slot) =>
        circles
            .map(({ x, y, radius }) => ({
                x,
                y,
                radius: Math.min(radius, getDistance({ x, y }, slot) - slot.radius - gap),
            }))
            .filter(({ radius }) => radius >= minRadius);
    const gridCircles = mapRange((2 * FRAME.bottom) / gridStep, (row) =>
        mapRange(Math.floor(FRAME.right / gridStep), (column) => ({
            x: column * gridStep,
            y: FRAME.top + row * gridStep,
        })),
    )
        .flat()
        .map(({ x, y }) => ({ x, y, radius: Math.min(getClearance({ x, y }), x || Infinity) }))
        .filter((circle) => circle.radius >= minRadius && !containsPoint(cover, circle));

    const slots = [];
    let circles = fixedSlots.reduce(avoidSlot, gridCircles);
    while (circles.length > 0) {
        const largest = circles.reduce((best, circle) => (circle.radius > best.radius ? circle : best));
        slots.push({ ...largest, radius: Math.min(largest.radius, maxRadius), role: 'scatter' });
        circles = avoidSlot(circles, slots.at(-1));
    }
    return slots;
}

export function packPanel({ layer, slots, hasScatter }) {
    const framedInk = cutAndMerge(layer, outlineRegion([FRAME_STROKE.points], 0), MIN_EDGE_AREA_RADIUS).ink;
    const strokes = framedInk.strokes
        .filter(({ width }) => width > 0)
        .map((stroke) => ({ ...stroke, points: simplifyCurve(stroke.points, TOLERANCE / 2) }));
    const packedInk = packInk(intersectInk({ ...framedInk, strokes }, RIGHT_HALF), TOLERANCE);
    // Packing moves lines slightly, so specks are measured afterwards.
    const { ink } = joinShapes(
        addMirrorImage({ ink: unpackInk(packedInk), cover: [] }),
        outlineRegion([FRAME_STROKE.points], FRAME_STROKE.width),
    );
    const specks = measureInk(ink, PAGE_SIZE).filter(
        ({ x, radius }) => radius < MAX_SPECK_RADIUS && x > -2 * MAX_SPECK_RADIUS,
    );
    const getClearance = createClearanceField(ink.strokes);
    const fixedSlots = slots.map((slot) => ({
        ...slot,
        radius: Math.min(slot.radius ?? Infinity, getClearance(slot)),
    }));

    return {
        ink: {
            ...packedInk,
            fills: packedInk.fills.concat(packInk({ strokes: [], fills: specks.map(inkSpeck) }, TOLERANCE).fills),
        },
        slots: fixedSlots.concat(hasScatter ? scatterSlots(getClearance, layer.cover, fixedSlots) : []).map((slot) => ({
            ...slot,
            x: roundToTenth(slot.x),
            y: roundToTenth(slot.y),
            radius: roundToTenth(slot.radius),
        })),
    };
}

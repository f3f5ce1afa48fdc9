import { createFrameRegion, getFrameBounds, LIBRARY_UNIT, PAGE_SIZES } from '../../src/graphics/composition/pageStyle';
import { intersectInk, offsetContours, offsetPolyline, uniteContours } from '../../src/graphics/drawing/clipping';
import { getLength, getSignedArea, simplifyCurve } from '../../src/graphics/drawing/curves';
import { transformInk, transformPoints } from '../../src/graphics/drawing/drawing';
import { packPoints } from '../../src/graphics/drawing/packedPoints';
import { joinLayers } from '../../src/graphics/drawing/stackLayers';

const TO_PAGE_UNITS = { scale: LIBRARY_UNIT, x: 0, y: 0 };
// Distances are in page units.
const TOLERANCE = 0.3;
const CLEARANCE = 26;
const CLEARANCE_TOLERANCE = 4;
/** An enclosed patch of paper with less area is inked. */
const MAX_SPECK_AREA = 70;
/** Lines that come within twice this distance close the gap between them once they are rasterized. */
const INK_SPREAD = 1;

const toPageUnits = (value) => Math.round(value * LIBRARY_UNIT);
const mapValues = (object, mapValue) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
const packRegion = (region, tolerance = TOLERANCE) =>
    region.map((points) => packPoints(simplifyCurve(points, tolerance)));

function getInkedRegion({ strokes, fills }) {
    const lineRegions = strokes.map(({ points, width, isClosed }) =>
        offsetPolyline(simplifyCurve(points, TOLERANCE), width / 2, isClosed),
    );
    return uniteContours([...lineRegions, ...fills]);
}

function findSpecks(ink) {
    const holes = offsetContours(getInkedRegion(ink), INK_SPREAD).filter((points) => getSignedArea(points) < 0);
    return holes
        .filter((points) => -getSignedArea(points) < MAX_SPECK_AREA)
        .map((points) => offsetContours([points], 3 * INK_SPREAD));
}

function packInk(ink) {
    return {
        strokes: ink.strokes
            .filter(({ points }) => getLength(points) > TOLERANCE)
            .map(({ points, width, isClosed }) => [
                Number(width.toFixed(1)),
                packPoints(simplifyCurve(isClosed ? [...points, points[0]] : points, TOLERANCE)),
            ]),
        fills: [...ink.fills, ...findSpecks(ink)].map((region) => packRegion(region)),
    };
}

function packMotif(motif) {
    const ink = transformInk(motif.ink, TO_PAGE_UNITS);
    const cover = motif.cover.map((points) => transformPoints(points, TO_PAGE_UNITS));
    const clearance = offsetContours(uniteContours([cover, getInkedRegion(ink)]), CLEARANCE);
    // Nothing shows through the gaps inside a motif, where it would be cut into slivers.
    const dropHoles = (region) => uniteContours(region.map((points) => [points]));
    return {
        ink: packInk(ink),
        cover: packRegion(dropHoles(cover)),
        clearance: packRegion(dropHoles(clearance), CLEARANCE_TOLERANCE),
    };
}

function packSlot({ motif, x, y, range, ...slot }, motifs) {
    return {
        ...slot,
        motifIndex: motifs.indexOf(motif),
        ...mapValues({ x, y }, toPageUnits),
        range: mapValues(range, toPageUnits),
    };
}

function packOrientation(scene, pageSize, motifs) {
    const { padding, titlePadding, isGrounded, haloWidth = 0, backdrop, foreground = joinLayers([]), slots } = scene;
    const { ink, cover } = packMotif(foreground);
    const frameRegion = createFrameRegion(getFrameBounds(pageSize));
    return {
        spacing: {
            padding: mapValues(padding, toPageUnits),
            titlePadding: titlePadding && mapValues(titlePadding, toPageUnits),
            isGrounded,
        },
        haloWidth: toPageUnits(haloWidth),
        backdrop: packInk(intersectInk(transformInk(backdrop.ink, TO_PAGE_UNITS), frameRegion)),
        foreground: { ink, cover },
        slots: slots.map((slot) => packSlot(slot, motifs)),
    };
}

/** Returns the file that loadScene reads. `createScene({ width, height, isPortrait })` works in library units. */
export function packScene(createScene) {
    const scenes = mapValues(PAGE_SIZES, ({ width, height }) =>
        createScene({
            width: Math.round(width / LIBRARY_UNIT),
            height: Math.round(height / LIBRARY_UNIT),
            isPortrait: width < height,
        }),
    );
    const motifs = [...new Set(Object.values(scenes).flatMap(({ slots }) => slots.map(({ motif }) => motif)))];
    return {
        motifs: motifs.map(packMotif),
        ...mapValues(scenes, (scene, orientation) => packOrientation(scene, PAGE_SIZES[orientation], motifs)),
    };
}

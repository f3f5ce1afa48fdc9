import { intersectInk, offsetContours, subtractContours } from '../drawing/clipping';
import { getSignedArea, simplifyCurve } from '../drawing/curves';
import { mergeInk, transformPoints } from '../drawing/drawing';
import { createRoundedRectangle, getHeight, insetBounds, transformBounds } from '../drawing/rectangles';
import { removeSlivers } from '../drawing/removeSlivers';
import { getVisibleInk, joinLayers, outlineRegion } from '../drawing/stackLayers';
import { loadScene } from './loadScene';
import { FRAME_RADIUS, FRAME_WIDTH, LIBRARY_UNIT } from './pageStyle';
import { placeMotifs } from './placeMotifs';

// Distances are in page units.
const OUTLINE_WIDTH = 6.5 * LIBRARY_UNIT;
const HALO_LINE_WIDTH = 5 * LIBRARY_UNIT;
const SILHOUETTE_TOLERANCE = 0.4;
const PLAQUE_PADDING = 52;
const MIN_AREA_RADIUS = 16;
/** Front motifs may cover this share of the height of a body that the bottom edge cuts. */
const COVERABLE_SHARE = 0.32;

const createFrameRegion = (bounds) => [createRoundedRectangle(bounds, FRAME_RADIUS)];

/** Marks a Layer's lines as ones that removeSlivers must keep. */
function fixLayer({ ink, cover }, fixedGroup) {
    return { ink: { ...ink, strokes: ink.strokes.map((stroke) => ({ ...stroke, fixedGroup })) }, cover };
}

function getSubjectRegion({ subject, isInset, viewport, placement }) {
    return isInset
        ? createFrameRegion(viewport)
        : subject.silhouette.map((points) => simplifyCurve(transformPoints(points, placement), SILHOUETTE_TOLERANCE));
}

/** Returns the y below which front motifs may cover the subject. Faces and feet stay in view. */
function getCoverableTop({ subject, viewport, placement }) {
    const { bounds, cutEdges, faceBounds } = subject;
    if (!cutEdges.bottom) {
        return Infinity;
    }
    const visibleHeight = getHeight({ top: transformBounds(bounds, placement).top, bottom: viewport.bottom });
    const faceBottoms = faceBounds.map((face) => transformBounds(face, placement).bottom);
    return Math.max(viewport.bottom - COVERABLE_SHARE * visibleHeight, ...faceBottoms);
}

/** A band of blank paper that sets the subject apart from a dense pattern. */
function drawHalo(subjectRegion, haloWidth) {
    const region = haloWidth ? offsetContours(subjectRegion, haloWidth) : [];
    const outerContours = region.filter((points) => getSignedArea(points) > 0);
    return outlineRegion(
        outerContours.map((points) => simplifyCurve(points, SILHOUETTE_TOLERANCE)),
        HALO_LINE_WIDTH,
    );
}

function drawScene(layout) {
    const { title } = layout;
    const scene = loadScene(layout.sceneId, layout.orientation);
    const frameRegion = createFrameRegion(layout.frame);
    const subjectLayer = outlineRegion(getSubjectRegion(layout), OUTLINE_WIDTH);
    const titleRegion = title ? createFrameRegion(insetBounds(title.bounds, -PLAQUE_PADDING)) : [];
    const { back, middle, filler, front } = placeMotifs(scene, {
        frameRegion,
        subject: subjectLayer,
        coverableTop: getCoverableTop(layout),
        titleRegion,
    });
    // Letters float in an open sky, and stand on a plaque where lines would cross them.
    const hasPlaque = title && intersectInk(scene.backdrop, titleRegion).strokes.length > 0;
    const plaque = outlineRegion(hasPlaque ? titleRegion : [], OUTLINE_WIDTH);

    const stackedInk = getVisibleInk([
        { ink: scene.backdrop, cover: [] },
        joinLayers([back, fixLayer(middle, 'middle')]),
        fixLayer(drawHalo(subjectLayer.cover, scene.haloWidth), 'halo'),
        fixLayer(joinLayers([subjectLayer, plaque]), 'subject'),
        fixLayer(front, 'front'),
    ]);
    const framedInk = mergeInk([
        intersectInk(stackedInk, frameRegion),
        fixLayer(outlineRegion(frameRegion, FRAME_WIDTH), 'frame').ink,
    ]);
    return { ink: mergeInk([removeSlivers(framedInk, MIN_AREA_RADIUS), filler.ink]), cover: front.cover };
}

function drawFrames({ frame, viewport, isInset }) {
    const region = (isInset ? [frame, viewport] : [frame]).flatMap(createFrameRegion);
    return { ink: outlineRegion(region, FRAME_WIDTH).ink, cover: [] };
}

/** Returns `{ ink, visibleRegion }`: all that surrounds the subject, and the region in which the subject shows. */
export function drawSurroundings(layout) {
    const { ink, cover } = layout.sceneId ? drawScene(layout) : drawFrames(layout);
    return {
        ink: layout.title ? mergeInk([ink, layout.title.ink]) : ink,
        visibleRegion: subtractContours(createFrameRegion(layout.viewport), cover),
    };
}

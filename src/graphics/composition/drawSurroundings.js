import { intersectInk, offsetContours } from '../drawing/clipping';
import { getSignedArea, simplifyCurve } from '../drawing/curves';
import { mergeInk, transformPoints } from '../drawing/drawing';
import { getHeight, insetBounds, transformBounds } from '../drawing/rectangles';
import { fixLayer, removeSlivers } from '../drawing/removeSlivers';
import { getVisibleInk, joinLayers, outlineRegion } from '../drawing/stackLayers';
import { clipToFrame } from './clipToFrame';
import { loadScene } from './loadScene';
import { createFrameRegion, FRAME_WIDTH, LIBRARY_UNIT } from './pageStyle';
import { placeMotifs } from './placeMotifs';

// Distances are in page units.
const OUTLINE_WIDTH = 6.5 * LIBRARY_UNIT;
const HALO_LINE_WIDTH = 5 * LIBRARY_UNIT;
const SILHOUETTE_TOLERANCE = 0.4;
/** For contours that are not drawn themselves. It is less than half of any line's width. */
const COARSE_TOLERANCE = 2;
const PLAQUE_PADDING = 52;
const MIN_AREA_RADIUS = 16;
/** Front motifs may cover this share of the height of a body that the bottom edge cuts. */
const COVERABLE_SHARE = 0.32;

const simplifyRegion = (region, tolerance) => region.map((points) => simplifyCurve(points, tolerance));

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
    const region = haloWidth ? offsetContours(simplifyRegion(subjectRegion, COARSE_TOLERANCE), haloWidth) : [];
    const outerContours = region.filter((points) => getSignedArea(points) > 0);
    return outlineRegion(simplifyRegion(outerContours, SILHOUETTE_TOLERANCE), HALO_LINE_WIDTH);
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
    const halo = drawHalo(subjectLayer.cover, scene.haloWidth);
    const clipLayer = ({ ink, cover }) => ({ ink: clipToFrame(ink, layout.frame), cover });
    const subjectWithHalo = {
        ink: mergeInk([halo.ink, subjectLayer.ink]),
        cover: scene.haloWidth ? halo.cover : subjectLayer.cover,
    };

    const stackedInk = getVisibleInk([
        { ink: scene.backdrop, cover: [] },
        joinLayers([clipLayer(back), fixLayer(middle, 'middle')]),
        fixLayer(joinLayers([clipLayer(subjectWithHalo), plaque]), 'subject'),
        fixLayer(front, 'front'),
        fixLayer({ ...outlineRegion(frameRegion, FRAME_WIDTH), cover: [] }, 'frame'),
    ]);
    return {
        ink: mergeInk([removeSlivers(stackedInk, MIN_AREA_RADIUS), filler.ink]),
        cover: simplifyRegion(front.cover, COARSE_TOLERANCE),
    };
}

function drawFrames(layout) {
    const { subject, frame, viewport, isInset } = layout;
    const region = (isInset ? [frame, viewport] : [frame]).flatMap(createFrameRegion);
    // The figure's own ink lacks the outline of extended shoulders.
    const outline = outlineRegion(subject.isExtended ? getSubjectRegion(layout) : [], OUTLINE_WIDTH);
    return { ink: mergeInk([intersectInk(outline.ink, region), outlineRegion(region, FRAME_WIDTH).ink]), cover: [] };
}

/** Returns the Layer of the frame, scene and lettering. Its cover is the part of the scene in front of the subject. */
export function drawSurroundings(layout) {
    const { ink, cover } = layout.sceneId ? drawScene(layout) : drawFrames(layout);
    return { ink: layout.title ? mergeInk([ink, layout.title.ink]) : ink, cover };
}

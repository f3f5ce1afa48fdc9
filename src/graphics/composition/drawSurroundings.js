import { intersectInk, offsetContours } from '../drawing/clipping';
import { getBounds, getSignedArea, simplifyCurve, simplifyRegion } from '../drawing/curves';
import { mergeInk, transformPoints } from '../drawing/drawing';
import { insetBounds, transformBounds } from '../drawing/rectangles';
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
/** The scene may reach over this share of the subject's height, from below. */
const COVERABLE_SHARE = 0.32;

function getSubjectRegion({ subject, isInset, viewport, placement }) {
    return isInset
        ? createFrameRegion(viewport)
        : subject.silhouette.map((points) => simplifyCurve(transformPoints(points, placement), SILHOUETTE_TOLERANCE));
}

/** Returns the y below which the scene may cover the subject. Faces stay in view. */
function getCoverableTop({ subject, viewport, placement }, subjectRegion) {
    const { top, bottom } = getBounds(subjectRegion.flat());
    const visibleBottom = Math.min(bottom, viewport.bottom);
    const faceBottoms = subject.faceBounds.map((face) => transformBounds(face, placement).bottom);
    return Math.max(visibleBottom - COVERABLE_SHARE * Math.max(0, visibleBottom - top), ...faceBottoms);
}

/** Surrounds a Layer with a band of blank paper, which sets it apart from a dense pattern. */
function addHalo(layer, haloWidth) {
    if (haloWidth === 0) {
        return layer;
    }
    const region = offsetContours(simplifyRegion(layer.cover, COARSE_TOLERANCE), haloWidth);
    const outerContours = region.filter((points) => getSignedArea(points) > 0);
    const { ink, cover } = outlineRegion(simplifyRegion(outerContours, SILHOUETTE_TOLERANCE), HALO_LINE_WIDTH);
    return { ink: mergeInk([ink, layer.ink]), cover };
}

/** Only a body that the bottom edge cuts ends behind the foreground, and only if the foreground is clear of its face. */
function selectForeground({ foreground }, { subject, isInset }, coverableTop) {
    const isShown = subject.cutEdges.bottom && !isInset && getBounds(foreground.cover.flat()).top >= coverableTop;
    return isShown ? foreground : joinLayers([]);
}

function getUpperEdge(foreground, frame) {
    const points = simplifyRegion(foreground.cover, COARSE_TOLERANCE).flat();
    return points.filter(({ y }) => y < frame.bottom).sort((first, second) => second.x - first.x);
}

function drawScene(layout) {
    const { title } = layout;
    const scene = loadScene(layout.sceneId, layout.orientation);
    const frameRegion = createFrameRegion(layout.frame);
    const subjectLayer = outlineRegion(getSubjectRegion(layout), OUTLINE_WIDTH);
    const titleRegion = title ? createFrameRegion(insetBounds(title.bounds, -PLAQUE_PADDING)) : [];
    const coverableTop = getCoverableTop(layout, subjectLayer.cover);
    const foreground = selectForeground(scene, layout, coverableTop);
    const { back, middle, filler, front } = placeMotifs(scene, {
        frameRegion,
        subject: subjectLayer,
        isStanding: !layout.subject.cutEdges.bottom,
        coverableTop,
        titleRegion,
        foregroundRegion: foreground.cover,
    });
    // Letters float in an open sky, and stand on a plaque where lines would cross them.
    const hasPlaque = title && intersectInk(scene.backdrop, titleRegion).strokes.length > 0;
    const plaque = outlineRegion(hasPlaque ? titleRegion : [], OUTLINE_WIDTH);
    const clipLayer = ({ ink, cover }) => ({ ink: clipToFrame(ink, layout.frame), cover });

    const stackedInk = getVisibleInk([
        { ink: scene.backdrop, cover: [] },
        joinLayers([clipLayer(back), fixLayer(middle, 'middle')]),
        fixLayer(joinLayers([clipLayer(addHalo(subjectLayer, scene.haloWidth)), plaque]), 'subject'),
        fixLayer(clipLayer(foreground), 'foreground'),
        fixLayer(front, 'front'),
        fixLayer({ ...outlineRegion(frameRegion, FRAME_WIDTH), cover: [] }, 'frame'),
    ]);
    return {
        ink: mergeInk([removeSlivers(stackedInk, MIN_AREA_RADIUS), filler.ink]),
        cover: simplifyRegion(front.cover, COARSE_TOLERANCE),
        floor: getUpperEdge(foreground, layout.frame),
    };
}

function drawFrames(layout) {
    const { subject, frame, viewport, isInset } = layout;
    const region = (isInset ? [frame, viewport] : [frame]).flatMap(createFrameRegion);
    // The figure's own ink lacks the outline of extended shoulders.
    const outline = outlineRegion(subject.isExtended ? getSubjectRegion(layout) : [], OUTLINE_WIDTH);
    return { ink: mergeInk([intersectInk(outline.ink, region), outlineRegion(region, FRAME_WIDTH).ink]), cover: [] };
}

/**
 * Returns `{ ink, cover, floor }` for the frame, scene and lettering. The subject is hidden in the region `cover`, and
 * below the line `floor` if there is one.
 */
export function drawSurroundings(layout) {
    const { ink, cover, floor } = layout.sceneId ? drawScene(layout) : drawFrames(layout);
    return { ink: layout.title ? mergeInk([ink, layout.title.ink]) : ink, cover, floor };
}

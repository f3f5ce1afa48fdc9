import { SCENE_LOADERS } from '../../../assets/scenes';
import { unpackPoints } from '../drawing/packedPoints';

const unpackRegion = (region) => region.map(unpackPoints);

function unpackInk({ strokes, fills }) {
    return {
        strokes: strokes.map(([width, points]) => ({ points: unpackPoints(points), width, isClosed: false })),
        fills: fills.map(unpackRegion),
    };
}

const unpackLayer = ({ ink, cover }) => ({ ink: unpackInk(ink), cover: unpackRegion(cover) });

function loadSceneFile(sceneId) {
    if (!Object.keys(SCENE_LOADERS).includes(sceneId)) {
        throw new Error(`Unknown sceneId: ${sceneId}`);
    }
    return SCENE_LOADERS[sceneId]();
}

/** Returns `{ padding: { side, top, bottom }, titlePadding, isGrounded }`: the room that a scene leaves. */
export function loadSpacing(sceneId, orientation) {
    return loadSceneFile(sceneId)[orientation].spacing;
}

/**
 * Returns a scene in one orientation: the ink `backdrop`, the Layer `foreground`, `haloWidth`, and `slots` of
 * `{ motif, depth, x, y, scales, isMirrored, range, maxOverlapShare }`. A motif is a Layer with the region `clearance`
 * around it, and `range` bounds its offset from `x` and `y`.
 */
export function loadScene(sceneId, orientation) {
    const file = loadSceneFile(sceneId);
    const motifs = file.motifs.map((motif) => ({ ...unpackLayer(motif), clearance: unpackRegion(motif.clearance) }));
    const { backdrop, foreground, haloWidth, slots } = file[orientation];
    return {
        backdrop: unpackInk(backdrop),
        foreground: unpackLayer(foreground),
        haloWidth,
        slots: slots.map((slot) => ({ ...slot, motif: motifs[slot.motifIndex] })),
    };
}

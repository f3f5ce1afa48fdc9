// The features of a portrait lie on the mesh of measuring/poseMesh.js. Its brows, glasses and beard are those of a
// traced face.
import { mergeInk } from '../../../drawing/drawing';
import { drawBeard, shapeBeard } from '../../faces/features/beard';
import { drawBrow, shapeBrows } from '../../faces/features/brows';
import { drawEye } from '../../faces/features/drawEye';
import { drawGlasses, shapeGlasses } from '../../faces/features/glasses';
import { rateSmile } from '../../faces/features/shapeMouth';
import { NOSE_ROOT, selectPoints } from '../../faces/landmarks';
import { WEIGHTS } from '../../faces/lineStyle';
import { locateLenses } from '../../faces/measuring/detectGlasses';
import { traceBrow } from '../../faces/measuring/measureBrows';
import { createOutline, createRays } from '../../featureKit/rays';
import { shapeLargeEyes } from './eyes';
import { outlineBareForehead } from './hair/scalp';
import { drawNose } from './nose';
import { drawSmile, shapeSmile } from './smile';

const RAYS = createRays(72);
/** From this youth, the lips have no outline. */
const MIN_CHILD_YOUTH = 0.3;

function outlineSkin(head) {
    const { jaw } = head;
    const forehead = outlineBareForehead(head);
    return createOutline(RAYS, [...jaw.slice(jaw.length >> 1), ...forehead, ...jaw.slice(0, jaw.length >> 1)]);
}

/** The large eyes of a child need more room, and a wire frame would look faint beside them. */
const enlargeGlasses = ({ shape, thickness, isTinted }, youth) => ({
    shape: {
        ...shape,
        top: Math.max(shape.top, 10 + 5 * youth),
        inner: Math.max(shape.inner, 13),
        bottom: Math.min(shape.bottom, 13),
    },
    thickness: Math.max(thickness, 0.4),
    isTinted,
});

const describeBeard = (kind) => ({
    isStubble: kind === 'stubble',
    coversChin: kind !== 'moustache',
    coversJaw: kind === 'stubble' || kind === 'full',
});

/** Returns the features of a `portrait`, with the glasses, the beard and the state of the eyes of its `likeness`. */
export function shapeFeatures({ mesh, head, hairdo, brows, teethShare }, likeness) {
    const { landmarks, visibleSides, youth } = mesh;
    const skin = outlineSkin(head);
    const anchors = locateLenses(landmarks[NOSE_ROOT], mesh);
    const glasses = likeness.glasses && shapeGlasses({ ...enlargeGlasses(likeness.glasses, youth), anchors }, mesh);
    const mouth = shapeSmile(mesh, {
        teethShare,
        smile: rateSmile(mesh),
        hasLips: likeness.hasLashes && youth < MIN_CHILD_YOUTH,
    });
    const eyes = shapeLargeEyes(mesh, mouth.smile, likeness.eyeState);
    const traces = visibleSides.map((side) => traceBrow(side, mesh));
    const hasSmileLines = likeness.isSenior && !likeness.beard;
    return {
        skin,
        glasses,
        mouth,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: shapeBrows(
            { traces, thickness: brows.thickness * (1 - 0.4 * youth), strength: brows.strength * (1 - 0.8 * youth) },
            { skin, eyes, lenses: glasses?.lenses ?? [] },
        ),
        mesh,
        beard: likeness.beard && shapeBeard(describeBeard(likeness.beard), mesh, { skin, mouth }),
        wrinkles: hasSmileLines ? visibleSides.map(({ smileLine }) => selectPoints(landmarks, smileLine)) : [],
        traits: { hasLashes: likeness.hasLashes || Boolean(hairdo.tie), isSimplified: true },
    };
}

export function drawFeatures({ skin, eyes, brows, mesh, mouth, glasses, beard, wrinkles, traits }, pen) {
    const fills = [
        ...eyes.flatMap((eye) => drawEye(eye, pen, traits)),
        ...brows.map((brow) => drawBrow(brow, pen)),
        ...drawNose(mesh, pen),
        ...drawSmile(mouth, pen),
        ...wrinkles.map((line) => pen.drawLine(line, WEIGHTS.light)),
    ];
    const accessories = [glasses && drawGlasses(glasses, skin, pen), beard && drawBeard(beard, pen)];
    return mergeInk([{ strokes: [], fills }, ...accessories.filter(Boolean)]);
}

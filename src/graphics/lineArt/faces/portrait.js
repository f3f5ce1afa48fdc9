import { intersectInk } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { drawBeard, shapeBeard } from './features/beard';
import { drawBrow, shapeBrows } from './features/brows';
import { drawEye } from './features/drawEye';
import { drawMouth } from './features/drawMouth';
import { drawGlasses, shapeGlasses } from './features/glasses';
import { drawNose, shapeNose } from './features/nose';
import { shapeEyes } from './features/shapeEyes';
import { shapeMouth } from './features/shapeMouth';
import { TAPERS, WEIGHTS } from './lineStyle';
import { detectBeard } from './measuring/detectBeard';
import { detectEars } from './measuring/detectEars';
import { detectGlasses } from './measuring/detectGlasses';
import { detectOcclusion } from './measuring/detectOcclusion';
import { measureBrows } from './measuring/measureBrows';
import { measureHair } from './measuring/measureHair';
import { measureMouthColors } from './measuring/measureMouthColors';
import { readFace } from './measuring/readFace';
import { traceSkinEdge } from './measuring/traceSkinEdge';
import { shapeEar } from './outline/ears';
import { styleHairline } from './outline/hairstyle';
import { assembleHead, subtractOcclusion } from './outline/head';
import { closeSkin, smoothSkinEdge } from './outline/skin';

function measureSkin(face, ears, lenses) {
    const edge = smoothSkinEdge(traceSkinEdge(face, ears, lenses), face);
    const hairstyle = styleHairline(measureHair(edge.hairline, face), face);
    return closeSkin(edge, hairstyle, face);
}

export function measurePortrait(picture, detectedFace, renderer) {
    const face = readFace(picture, detectedFace, renderer);
    const detectedGlasses = detectGlasses(face);
    const detectedBeard = detectBeard(face);
    const glasses = detectedGlasses && shapeGlasses(detectedGlasses, face);
    const lenses = glasses?.lenses ?? [];
    const ears = detectEars(face).map(shapeEar);
    const skin = measureSkin(face, ears, lenses);
    const head = assembleHead(face, skin, ears, lenses);
    const mouth = shapeMouth(measureMouthColors(face), face, skin);
    const eyes = shapeEyes(face, mouth);
    // A gray beard or a tinted lens would be mistaken for an occlusion.
    const occlusionDepths = detectedGlasses || detectedBeard ? null : detectOcclusion(head.contour, face);
    return {
        space: face.space,
        head: occlusionDepths ? subtractOcclusion(head, occlusionDepths, face) : head,
        profileDirection: face.visibleSides.length > 1 ? 0 : Math.sign(face.yaw),
        skin,
        glasses,
        mouth,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: shapeBrows(measureBrows(face), { skin, eyes, lenses }),
        nose: shapeNose(face, skin),
        beard: detectedBeard && shapeBeard(detectedBeard, face, { skin, mouth }),
    };
}

export function drawPortrait({ head, skin, eyes, brows, nose, mouth, glasses, beard }, pen) {
    const traits = { hasMakeup: mouth.hasLipColor, hasBeard: beard !== null };
    const features = {
        strokes: head.cheekLines.map((points) => ({ points, width: pen.outlineWidth, isClosed: false })),
        fills: [
            ...eyes.flatMap((eye) => drawEye(eye, pen, traits)),
            ...brows.map((brow) => drawBrow(brow, pen)),
            ...drawNose(nose, pen),
            ...drawMouth(mouth, pen, traits),
            ...head.folds.map((fold) => pen.drawLine(fold, WEIGHTS.light)),
            ...skin.strands.map((strand) => pen.drawLine(strand, pen.outlineWidth / pen.width, TAPERS.hair)),
        ],
    };
    return mergeInk(
        [
            { strokes: [{ points: head.contour, width: pen.outlineWidth, isClosed: true }], fills: [] },
            head.isOccluded ? intersectInk(features, [head.contour]) : features,
            glasses && drawGlasses(glasses, skin, pen),
            beard && drawBeard(beard, pen),
        ].filter(Boolean),
    );
}

import { intersectInk } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { drawBeard } from './features/beard';
import { drawBrow } from './features/brows';
import { drawEye } from './features/drawEye';
import { drawMouth } from './features/drawMouth';
import { drawGlasses } from './features/glasses';
import { drawNose } from './features/nose';
import { drawProfile } from './features/profile';
import { WEIGHTS } from './lineStyle';

export function drawPortrait(portrait, pen) {
    const { head, outlines, skin, wisps, eyes, brows, nose, mouth, profile, glasses, beard } = portrait;
    const traits = {
        hasLashes: mouth?.hasLipColor || (portrait.hair?.isLong && !beard && !profile?.hasStubble),
        isSimplified: portrait.youth > 0.3,
    };
    const features = {
        strokes: head.cheekLines.map((points) => ({ points, width: pen.outlineWidth, isClosed: false })),
        fills: [
            ...eyes.flatMap((eye) => drawEye(eye, pen, traits)),
            ...brows.map((brow) => drawBrow(brow, pen)),
            ...(profile ? [] : [...drawNose(nose, pen), ...drawMouth(mouth, pen, beard?.edges.length > 0)]),
            ...[...head.folds, ...wisps].map((line) => pen.drawLine(line, WEIGHTS.light)),
        ],
    };
    return mergeInk(
        [
            { strokes: outlines.map((outline) => ({ ...outline, width: pen.outlineWidth })), fills: [] },
            head.isOccluded ? intersectInk(features, [head.contour]) : features,
            profile && drawProfile(profile, portrait.profileDirection, pen),
            glasses && drawGlasses(glasses, skin, pen),
            beard && drawBeard(beard, pen),
        ].filter(Boolean),
    );
}

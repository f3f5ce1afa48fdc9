// Cornrows, box braids and locs replace all the hair of a head. Each path runs along one strand of the right side.
import { createRange } from '../../../../../utilities/math/series';
import { getDirection, resampleCurve } from '../../../../drawing/curves';
import { createEllipse, getLastPoint, movePoint } from '../../../../drawing/shapes';
import { stackLayers } from '../../../../drawing/stackLayers';
import { outlineStroke } from '../../../../drawing/taperStroke';
import { createFaceSpace } from '../../../featureKit/faceSpace';
import { addMirrorImage, createLayer, drawSymmetricTemplate, parseCurves } from '../../../layers';

/** The marks across a strand that is 10 wide. */
const MARKS = { plait: 'M-6-3 Q-3 2 0 3.5 Q3 2 6-3', twist: 'M-6-3 Q-1 3 6 3' };
/** In fifths of a strand's width. */
const MARK_STEPS = { plait: 4, twist: 6 };
/** Each has a `mass` under its strands, their `width` and `mark`, and those on the `head` and `behind` the neck. */
const STYLES = {
    cornrows: {
        mass: 'M0-73 C38-73 64-44 51 4 H0',
        width: 12.5,
        mark: 'plait',
        head: 'M46 0 Q58-22 49-42 M35-18 Q47-40 37-56 M22-28 Q30-50 23-65 M7.5-32 Q10-54 7.5-69',
        behind: 'M50 0 Q58 20 58 44 M38 10 Q44 30 44 52',
    },
    boxBraids: {
        mass: 'M0-76 C50-78 70-40 72 0 V66 L34 74 V30 H0',
        width: 12.5,
        mark: 'twist',
        head: `M5-74 C50-78 70-40 72 0 Q75 40 72 72 M5-64 C42-66 60-36 61 2 Q63 44 59 80
            M5-54 C34-54 50-30 50 4 Q50 46 46 86 M5-44 C26-42 40-24 40 4 Q36 50 33 80`,
    },
    locs: {
        mass: 'M0-78 C48-82 68-50 72-4 H0',
        width: 13,
        head: `M5-77 C48-84 70-50 76 2 M5-67 C44-70 66-40 69 24 M5-56 C38-58 57-30 57 38 M5-45 C30-44 46-20 44 46`,
    },
};
/** A strand that ends lower has beads. */
const MIN_BEAD_Y = 40;

function drawStrand(path, { width, mark }) {
    const points = resampleCurve(path, width / 5);
    const placeMark = (index) => {
        const down = getDirection(points[index - 1], points[index + 1]);
        const { toPicture } = createFaceSpace({ origin: points[index], down, scale: width / 10 });
        return parseCurves(MARKS[mark ?? 'twist']).map((curve) => curve.map(toPicture));
    };
    const marks = createRange(4, points.length - 2, MARK_STEPS[mark] ?? 8).flatMap(placeMark);
    const end = getLastPoint(points);
    const beads = (mark && end.y > MIN_BEAD_Y ? [13, 4] : []).map((dy) =>
        createLayer(createEllipse(movePoint(end, 0, dy), 6.2, 5.6), { outlineKind: 'seam' }),
    );
    return [
        createLayer(
            outlineStroke(
                path,
                path.map(() => width),
            ),
            { outlineKind: 'seam', [mark ? 'trims' : 'hairs']: marks },
        ),
        ...beads,
    ];
}

/** Returns the Layers of the `hair` and the `nape` for the `braiding` of a hairstyle. */
export function drawBraidedHair(braiding) {
    const style = STYLES[braiding];
    // Stacking takes most of the time, so one side is stacked and then mirrored.
    const drawSides = (pathData) =>
        pathData ? addMirrorImage(stackLayers(parseCurves(pathData).flatMap((path) => drawStrand(path, style)))) : [];
    return {
        hair: [drawSymmetricTemplate({ edge: style.mass }), ...drawSides(style.head)],
        nape: drawSides(style.behind),
    };
}

// The mass of the hair, which lies behind the face and in front of the shoulders.
import { getRamp } from '../../../../../utilities/math/series';
import { resampleCurve } from '../../../../drawing/curves';
import { addFlippedCurve, createLayer, drawTemplate, mirrorCurve, parseCurve, parseCurves } from '../../../layers';
import { curlCurve, listRinglets } from '../../curls';

const SHORT_CUTS = {
    cropped: 'M-51 4 C-63-42-38-71 0-71 C38-71 63-42 51 4',
    fine: 'M-51 4 C-62-38-42-67-12-71 Q-15-77-13-82 Q-6-78-3-72 Q1-79 9-80 Q7-75 8-71 C42-67 62-38 51 4',
    smooth: 'M-51 8 C-68-40-42-75 0-75 C42-75 68-40 51 8',
    neat: 'M-51 4 C-60-24-60-52-38-62 C-30-78-6-81 14-78 Q32-76 45-70 Q42-68 41-65 C60-52 60-24 51 4',
    tousled: `M-51 4 Q-60-14-58-34 L-63-35 Q-56-42-53-50 Q-44-68-26-72 Q-32-76-33-82 Q-24-81-17-76 Q-17-83-12-87
        Q-10-80-4-77 C24-80 48-66 56-44 Q58-38 63-35 L58-33 Q60-14 51 4`,
    shaggy: `M-44 30 Q-54 32-62 26 Q-57 24-56 18 Q-64 16-68 9 Q-62 4-62-8 C-67-46-50-72-22-76 Q-26-80-26-85
        Q-18-83-12-78 C34-83 68-56 62-8 Q62 4 68 9 Q64 16 56 18 Q57 24 62 26 Q54 32 44 30`,
};

const addWave = ({ x, y }) => ({ x: x + 3.4 * getRamp(y, -34, 0) * (1 + Math.sin(y / 6.2)), y });

/** Hair to the chin curves in under it. Longer hair ends in locks on the chest. */
function drawLooseHair({ length: y, width: x, isWavy }) {
    const top = `M0-77 C${0.6 * x}-77 ${x - 2}-52 ${x}-12`;
    const edge =
        y < 70
            ? `${top} C${x + 1} 10 ${x + 6} ${y - 26} ${x + 1} ${y - 12} Q${x - 4} ${y - 1} ${x - 16} ${y}
                M${x - 16} ${y} L${x - 15} ${y - 6} M${x - 15} ${y - 6} Q40 ${y + 1} 30 ${y - 2} M30 ${y - 2} L26 30`
            : `${top} C${x + 1} 14 ${x + 4} ${y - 54} ${x - 2} ${y - 32} Q${x - 6} ${y - 16} ${x - 15} ${y - 8}
                M${x - 15} ${y - 8} L${x - 17} ${y - 15} M${x - 17} ${y - 15} Q${x - 24} ${y - 2} 24 ${y + 2}
                M24 ${y + 2} C32 ${y - 20} 28 56 27 30`;
    const shapeCurves = (pathData) =>
        parseCurves(pathData).map((curve) => (isWavy ? resampleCurve(curve, 3).map(addWave) : curve));
    const listPairs = (pathData) => shapeCurves(pathData).flatMap(addFlippedCurve);
    return createLayer(mirrorCurve(shapeCurves(edge).flat()), {
        folds: listPairs(
            y < 70
                ? `M${x - 6} 4 Q${x - 2} ${y - 20} ${x - 17} ${y - 4}`
                : `M${x - 7} 6 Q${x - 4} ${y - 50} ${x - 16} ${y - 16} M42 38 Q43 ${y - 38} 33 ${y - 12}`,
        ),
        strands: listPairs(`M${x - 12} 28 Q${x - 9} ${0.7 * y} ${x - 18} ${y - 14}`),
    });
}

function drawCurls({ length, width: x, height }) {
    const outlineHalf = (inset) =>
        parseCurve(`M0 ${inset - height} C${0.6 * x} ${inset - height} ${x - inset} ${inset / 2 - 0.65 * height} ${x - inset} ${0.2 * length - 22}
            C${x - inset + length / 12} ${0.6 * length} ${x - inset - 4} ${length - inset} 46 ${length - inset}`);
    const contour = mirrorCurve([...outlineHalf(0), ...(length > 60 ? parseCurve(`M32 ${length - 6} V30`) : [])]);
    const rows = [16, 38]
        .filter((inset) => height - inset > 50)
        .map((inset) => outlineHalf(inset).filter((point) => point.x > 8 && (point.y < -36 || point.x > 57)));
    return createLayer(curlCurve(contour), { folds: rows.flatMap(addFlippedCurve).flatMap(listRinglets) });
}

/** Returns the Layer of the `cut` of a hairstyle of measuring/readHairstyle.js. */
export function drawHaircut(hairstyle) {
    const { cut } = hairstyle;
    if (cut in SHORT_CUTS) {
        return drawTemplate({ edge: SHORT_CUTS[cut] });
    }
    return cut === 'curly' ? drawCurls(hairstyle) : drawLooseHair(hairstyle);
}

/** Returns the Layers of the hair behind the neck. */
export function drawNape({ cut, length }) {
    const isLong = (cut === 'loose' || cut === 'curly') && length > 45;
    return isLong ? [drawTemplate({ edge: `M-42 0 H42 V${length - 8} Q0 ${length + 2}-42 ${length - 8}` })] : [];
}

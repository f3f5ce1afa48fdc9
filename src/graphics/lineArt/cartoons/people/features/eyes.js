// Each function draws the right eye, from its middle.
import { clamp } from '../../../../../utilities/clamp';
import { createEllipse, getCurveY } from '../../../../drawing/shapes';
import { TAPERS } from '../../../faces/lineStyle';
import { parseCurve, parseCurves } from '../../../layers';

const LID_TAPER = [0.45, 0.85, 1, 1.1, 1, 0.5];
/** In radii of the iris. */
const HIGHLIGHTS = [
    { x: 0.3, y: -0.3, radius: 0.33 },
    { x: -0.36, y: 0.4, radius: 0.15 },
];

function drawLashes(lid, { eyeWidth }, rise, pen) {
    return [0.55, 0.85].map((share) => {
        const [x, y] = [share * eyeWidth, getCurveY(lid, share * eyeWidth)];
        return pen.drawLine(
            parseCurve(`M${x} ${y} q${3 * share} ${-0.2 * rise} ${5.5 * share} ${-rise}`),
            1.1,
            TAPERS.hair,
        );
    });
}

function drawClosedEye(likeness, pen) {
    const { eyeWidth: x, eyeState, hasLashes } = likeness;
    const isLaughing = eyeState === 'laughing';
    const lid = parseCurve(isLaughing ? `M${-x} 3 Q0-10 ${x} 3` : `M${-x} 0 Q0 9 ${x} 0`);
    return [
        pen.drawLine(lid, 1.5, LID_TAPER),
        ...(hasLashes ? drawLashes(lid, likeness, isLaughing ? 3 : -3, pen) : []),
    ];
}

/** Returns the fills of an eye. `side` is the sign of x on its half of the face, so that both catch the same light. */
export function drawEye(likeness, side, pen) {
    const { eyeWidth: x, eyeHeight: height, eyeSlant, eyeState, hasLashes, maturity, turn } = likeness;
    if (eyeState !== 'open') {
        return drawClosedEye(likeness, pen);
    }
    const [innerY, outerY] = [1, -1].map((sign) => 0.14 * height + sign * eyeSlant);
    const reach = x * clamp(height / 15, 0.5, 1);
    const createLid = (y) => parseCurve(`M${-x} ${innerY} C${-reach} ${y} ${reach} ${y} ${x} ${outerY}`);
    const [upperLid, lowerLid] = [-0.72, 0.6].map((share) => createLid(share * height));
    const radius = 3.2 + 0.21 * height;
    const center = { x: side * turn - 0.9 + 0.6 * maturity, y: -0.3 };
    const iris = createEllipse(center, radius, 1.15 * radius, 28).map((point) => ({
        x: point.x,
        y: clamp(point.y, getCurveY(upperLid, point.x), getCurveY(lowerLid, point.x)),
    }));
    const highlights = HIGHLIGHTS.slice(0, height > 12 ? 2 : 1).map((spot) =>
        createEllipse(
            { x: center.x + side * spot.x * radius, y: center.y + spot.y * radius },
            spot.radius * radius,
            spot.radius * radius,
            14,
        ),
    );
    return [
        pen.drawLine(upperLid, 1.35, LID_TAPER),
        pen.drawLine(lowerLid, 0.55, TAPERS.none),
        [iris, ...highlights],
        ...(hasLashes ? drawLashes(upperLid, likeness, 3.2, pen) : []),
    ];
}

export function drawBrow({ eyeWidth: x, eyeHeight, browGap, browWeight, browArch, glasses }, pen) {
    const y = glasses ? -17 : -eyeHeight / 2 - browGap;
    const brow = parseCurve(`M${-0.85 * x} ${y} Q${0.25 * x} ${y - 2 * browArch} ${1.15 * x} ${y + 2}`);
    return pen.drawLine(brow, Math.max(1, browWeight / pen.width), TAPERS.brow);
}

export const drawCrowsFeet = ({ eyeWidth: x }, pen) =>
    parseCurves(`M${x + 3} 0 l5-2 M${x + 3} 3.5 l5 1.5 M-5 9 Q2 11.5 8 8`).map((line) => pen.drawLine(line, 0.6));

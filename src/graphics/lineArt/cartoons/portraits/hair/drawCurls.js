// Curly hair, hair that is cropped to the skull, and none. Each function returns what drawLocks.js does.
import { resampleCurve, smoothCurve } from '../../../../drawing/curves';
import { movePoint, reverseCurve } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { createCurve, parseCurve } from '../../../layers';
import { outlineCurls, scatterPoints, traceSpiral } from './curls';
import { createStrand, getJitter } from './strands';

/** Narrower curls are coils, which show only in clusters. */
const MIN_RINGLET_WIDTH = 15;

const isCoilWidth = (curlWidth) => curlWidth < MIN_RINGLET_WIDTH;

function outlineContour({ rims, falls }) {
    const [left, right] = rims.map((rim, index) =>
        falls[index] ? [...rim, ...falls[index].outer, ...reverseCurve(falls[index].inner)] : rim,
    );
    return smoothCurve(resampleCurve([...reverseCurve(left), ...right], 4), 2);
}

const getOutwardAngle = ({ x, y }, skull) => Math.atan2(y - skull.y - 15, x - skull.x);

function drawRinglet(center, width, index) {
    const direction = getJitter(index, 3) < 0 ? -1 : 1;
    const radius = (0.31 + 0.04 * getJitter(index)) * width;
    const angle = -Math.PI / 2 + 0.9 * getJitter(index, 2);
    return traceSpiral(center, [1.25 * radius, 0.4 * radius], [angle, angle + direction * (4.9 + getJitter(index, 1))]);
}

function drawCoils(center, angle, index) {
    const halfAngle = 0.75 + 0.25 * getJitter(index);
    const origin = movePoint(center, -8 * Math.cos(angle), -8 * Math.sin(angle));
    return outlineCurls(traceSpiral(origin, [9, 9], [angle - halfAngle, angle + halfAngle]), 5.5, 1.15).edge;
}

export function drawCurls(mass, { curlWidth }, { jaw, skull }) {
    const contour = outlineContour(mass);
    const hairline = createStrand(mass.hairline, 1.5);
    const isCoiled = isCoilWidth(curlWidth);
    const [outer, inner] = [contour, reverseCurve(hairline)].map((curve, index) =>
        outlineCurls(curve, curlWidth * (1 - index / 5), isCoiled ? 0.85 : 1.15),
    );
    const notches = isCoiled ? [] : [outer, inner].flatMap((curls) => curls.notches.slice(2, -2));
    const centers = scatterPoints(contour, [...hairline, ...jaw], {
        spacing: 20,
        margin: 8.5,
        obstacles: notches.flat(),
    });
    return {
        contour: outer.edge,
        hairline: reverseCurve(inner.edge),
        lines: isCoiled
            ? { trims: centers.map((center, index) => drawCoils(center, getOutwardAngle(center, skull), index)) }
            : {
                  notches,
                  folds: centers.map((center, index) => drawRinglet(center, curlWidth, index)),
              },
    };
}

export function drawCrop(mass, { curlWidth }, { jaw, skull }) {
    const contour = outlineContour(mass);
    // A point at each temple parts the forehead from the sideburn.
    const [left, top, right] = [
        [0, 4],
        [3, 16],
        [15, 19],
    ].map((range) => createCurve(smoothCurve(mass.hairline.slice(...range), 0.8)));
    const isCoiled = isCoilWidth(curlWidth);

    function drawStubble(center) {
        const angle = getOutwardAngle(center, skull);
        const lean = Math.cos(angle);
        return isCoiled
            ? traceSpiral(center, [1.8, 1.8], [angle - 1.7, angle + 1.7])
            : [movePoint(center, -2.4 * lean, -3), movePoint(center, 0.4 * lean, 0), movePoint(center, 1.6 * lean, 3)];
    }

    return {
        contour: isCoiled ? outlineCurls(contour, 7, 0.42).edge : contour,
        hairline: [...left, ...top, ...right],
        lines: {
            hairs: scatterPoints(contour, [...mass.hairline, ...jaw], { spacing: isCoiled ? 10 : 8, margin: 4.6 }).map(
                drawStubble,
            ),
        },
    };
}

export function drawScalp(mass, hairdo, { temples, skull }) {
    const top = skull.y - skull.radiusY;
    const [left, right] = temples.map(({ x, y }, index) => {
        const [sideX, crownX] = [1.08, 0.72].map((share) => skull.x + share * SIDES[index] * skull.radiusX);
        return parseCurve(`M${x} ${y} C${sideX} ${(y + top) / 2} ${crownX} ${top} ${skull.x} ${top}`);
    });
    return { contour: null, hairline: [...left, ...reverseCurve(right).slice(1)] };
}

import { Resvg } from '@resvg/resvg-js';
import { contours } from 'd3-contour';
import fitCurve from 'fit-curve';
import svgpath from 'svgpath';

const PIXELS_PER_SVG_UNIT = 2.5;
// Line-art coordinates are integers, so they need a finer unit than the drawing's.
const UNITS_PER_PIXEL = 2;
const MAX_SQUARED_ERROR = 0.5;
// A contour is split where it turns by more than this within CORNER_WINDOW points on either side.
const CORNER_ANGLE = Math.PI / 4;
const CORNER_WINDOW = 3;

function getTurnAngle(points, index) {
    const [x, y] = points[index];
    const [previousX, previousY] = points.at(index - CORNER_WINDOW);
    const [nextX, nextY] = points[(index + CORNER_WINDOW) % points.length];
    const turn = Math.atan2(nextY - y, nextX - x) - Math.atan2(y - previousY, x - previousX);
    return Math.acos(Math.cos(turn));
}

function splitAtCorners(points) {
    const angles = points.map((_, index) => getTurnAngle(points, index));
    const sections = [];
    let startIndex = 0;
    for (let index = CORNER_WINDOW; index < points.length - CORNER_WINDOW; index += 1) {
        const sharpestAngle = Math.max(...angles.slice(index - CORNER_WINDOW, index + CORNER_WINDOW + 1));
        if (angles[index] > CORNER_ANGLE && angles[index] === sharpestAngle) {
            sections.push(points.slice(startIndex, index + 1));
            startIndex = index;
        }
    }
    return [...sections, points.slice(startIndex)];
}

function fitContour(ring) {
    const points = ring.map(([x, y]) => [x * UNITS_PER_PIXEL, y * UNITS_PER_PIXEL]);
    const curves = splitAtCorners(points).flatMap((section) => fitCurve(section, MAX_SQUARED_ERROR));
    return `M${points[0]}${curves.map(([, ...controlPoints]) => `C${controlPoints}`).join('')}Z`;
}

/** Converts a drawing of stacked opaque shapes into a LineArt that holds only its visible ink. */
export function traceDrawing(svg) {
    const { width, height, pixels } = new Resvg(svg, {
        background: 'white',
        fitTo: { mode: 'zoom', value: PIXELS_PER_SVG_UNIT },
        font: { loadSystemFonts: false },
    }).render();
    const darkness = new Uint8Array(width * height).map((_, index) => 255 - pixels[index * 4]);
    const rings = contours().size([width, height]).contour(darkness, 127.5).coordinates.flat();
    const pathData = rings.map(fitContour).join('');

    return {
        width: width * UNITS_PER_PIXEL,
        height: height * UNITS_PER_PIXEL,
        strokes: [],
        fills: [svgpath(pathData).round(0).rel().toString()],
    };
}

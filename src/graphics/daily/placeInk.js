import { mapInk, mergeInk, transformPoints } from '../drawing/drawing';
import { unpackPoints } from '../drawing/packedPoints';
import { STORAGE_SCALE } from './partSizes';

// Engines differ in the last bits of these functions. At single precision they agree, so everyone gets the same page.
// A `turn` is an angle in revolutions, clockwise from the top.
const getSine = (turn) => Math.fround(Math.sin(2 * Math.PI * turn) + 2) - 2;
const getCosine = (turn) => getSine(turn + 0.25);
export const getExponential = (value) => Math.fround(Math.exp(value));

export const getPolarPoint = (radius, turn) => ({ x: radius * getSine(turn), y: -radius * getCosine(turn) });
export const drawPolyline = (points, width) => ({ strokes: [{ points, width }], fills: [] });
export const repeatInk = (count, drawCopy) => mergeInk(Array.from({ length: count }, (_, index) => drawCopy(index)));

/** Reads the ink of a part in assets/daily. */
export function unpackInk({ strokes, fills }, scale = 1) {
    const placement = { scale: scale / STORAGE_SCALE, x: 0, y: 0 };
    const packedInk = { strokes: strokes.map(([width, points]) => ({ width, points })), fills };
    return mapInk(packedInk, (packedPoints) => transformPoints(unpackPoints(packedPoints), placement));
}

/** Mirrors, rotates and then moves `ink`. */
export function placeInk(ink, { x = 0, y = 0, turn = 0, isMirrored = false }) {
    const [sine, cosine, signX] = [getSine(turn), getCosine(turn), isMirrored ? -1 : 1];
    const placePoint = (point) => ({
        x: x + signX * point.x * cosine - point.y * sine,
        y: y + signX * point.x * sine + point.y * cosine,
    });
    return mapInk(ink, (points) => points.map(placePoint));
}

export const addMirrorImage = (ink) => mergeInk([ink, placeInk(ink, { isMirrored: true })]);
export const addHalfTurn = (ink) => mergeInk([ink, placeInk(ink, { turn: 0.5 })]);

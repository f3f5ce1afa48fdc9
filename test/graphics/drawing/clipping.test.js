import * as fc from 'fast-check';
import {
    intersectContours,
    intersectInk,
    offsetContours,
    offsetPolyline,
    subtractContours,
    subtractFromInk,
    uniteContours,
} from '../../../src/graphics/drawing/clipping';
import { containsPoint, getBounds, getLength, getSignedArea } from '../../../src/graphics/drawing/curves';
import { sumValues } from '../../../src/utilities/math/series';

const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const createSquare = (start, end) => toPoints([start, start], [end, start], [end, end], [start, end]);
const getArea = (region) => Math.abs(sumValues(region.map(getSignedArea)));
const getStrokeLength = ({ strokes }) => sumValues(strokes.map(({ points, isClosed }) => getLength(points, isClosed)));

const LOWER_SQUARE = [createSquare(0, 100)];
const UPPER_SQUARE = [createSquare(50, 150)];

test.each([
    ['subtractContours', () => subtractContours(LOWER_SQUARE, UPPER_SQUARE), 7500],
    ['intersectContours', () => intersectContours(LOWER_SQUARE, UPPER_SQUARE), 2500],
    ['uniteContours', () => uniteContours([LOWER_SQUARE, [UPPER_SQUARE[0].toReversed()]]), 17_500],
])('%s combines two overlapping squares', (_, combineSquares, expectedArea) => {
    expect(getArea(combineSquares())).toBe(expectedArea);
});

test('a negative offset shrinks a region', () => {
    expect(getBounds(offsetContours(LOWER_SQUARE, -10).flat())).toEqual({ left: 10, top: 10, right: 90, bottom: 90 });
});

test('the offset of a single point is a disk', () => {
    expect(getArea(offsetPolyline(toPoints([5, 5]), 100)) / 10_000).toBeCloseTo(Math.PI, 1);
});

test('subtracting a region inside a fill leaves a hole', () => {
    const { fills } = subtractFromInk({ strokes: [], fills: [[createSquare(0, 1000)]] }, [createSquare(400, 500)]);

    expect(getArea(fills[0])).toBe(990_000);
});

test('a closed stroke keeps its closing segment when it is cut', () => {
    const ink = { strokes: [{ points: LOWER_SQUARE[0], width: 4, isClosed: true }], fills: [] };

    expect(getStrokeLength(subtractFromInk(ink, UPPER_SQUARE))).toBe(300);
});

describe('on degenerate geometry', () => {
    // A coarse grid makes repeated points, zero-length paths and collinear overlaps common.
    const coordinate = fc.integer({ min: 0, max: 4 }).map((index) => index * 100);
    const polyline = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, maxLength: 8 });
    const contours = fc.array(polyline, { minLength: 1, maxLength: 3 });
    // No line between two grid points comes near these.
    const probe = fc.record({ x: coordinate.map((x) => x + 41), y: coordinate.map((y) => y + 5) });

    test('the parts of a stroke inside and outside a region add up to the stroke', () => {
        const isPartitioned = (points, isClosed, trail) => {
            const ink = { strokes: [{ points, width: 4, isClosed }], fills: [] };
            const region = offsetPolyline(trail, 37);
            const partsLength =
                getStrokeLength(subtractFromInk(ink, region)) + getStrokeLength(intersectInk(ink, region));
            return Math.abs(partsLength - getStrokeLength(ink)) < 1;
        };

        fc.assert(fc.property(polyline, fc.boolean(), polyline, isPartitioned), { seed: 1, numRuns: 300 });
    });

    test('a point stays filled exactly if it is outside the subtracted region', () => {
        const isSubtracted = (fill, region, point) => {
            const { fills } = subtractFromInk({ strokes: [], fills: [fill] }, region);
            return containsPoint(fills.flat(), point) === (containsPoint(fill, point) && !containsPoint(region, point));
        };

        fc.assert(fc.property(contours, contours, probe, isSubtracted), { seed: 1, numRuns: 1000 });
    });
});

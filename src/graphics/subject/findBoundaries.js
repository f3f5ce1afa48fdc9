// Boundaries are `{ width, height, data, rect }`: one byte per pixel over a rect of the photo, which is high where two
// parts meet, such as a sleeve and a hand, and low along shadows and patterns.
import { clamp } from '../../utilities/clamp';
import { findBest, getMean } from '../../utilities/math/series';
import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getArea, getBoundingRect, getCorners, getLongEdge } from '../photo/rects';
import { repeatPoints, selectCorePoints, spreadPoints } from './promptPoints';

// The model reads whole tiles, and takes its prompts in batches, as positions of cells. Sizes are in pixels.
const TILE_SIZE = 224;
const CELL_SIZE = 16;
const BATCH_SIZE = 4;
const TILE_COUNTS_PER_SIDE = [2, 3, 4, 5];
/** The model sees an ear or a collar as one part only while it is small, so a larger head gets fewer tiles. */
const TILE_COUNTS = { min: 6.5, max: 12, perHeadWidth: 2.1 };
const POINTS_PER_TILE = 7;
/** As a share of the subject's long edge. */
const SUBJECT_MARGIN = 0.05;
const GAMMA_RANGE = [0.5, 1.8];

/** Returns the size of about `tileCount` tiles that stretches `rect` least. */
function chooseInputSize(rect, tileCount) {
    const sizes = TILE_COUNTS_PER_SIDE.flatMap((columnCount) =>
        TILE_COUNTS_PER_SIDE.filter((rowCount) => rowCount * columnCount <= TILE_COUNTS.max).map((rowCount) => ({
            width: columnCount * TILE_SIZE,
            height: rowCount * TILE_SIZE,
        })),
    );
    const getStretch = ({ width, height }) => Math.abs(Math.log((width * rect.height) / (height * rect.width)));
    const getExcess = (size) => Math.abs(Math.log(getArea(size) / (tileCount * TILE_SIZE ** 2)));
    return findBest(sizes, (size) => -getExcess(size) - 1.2 * getStretch(size)).item;
}

/** Returns the exponent that turns the pixels at `cells` medium gray, so that black fur shows its parts. */
function measureGamma({ width, data }, cells) {
    const levels = cells.map(([row, column]) => data[4 * CELL_SIZE * (row * width + column) + 1] ?? 128);
    return clamp(Math.log(0.45) / Math.log((getMean(levels) + 1) / 257), ...GAMMA_RANGE);
}

/** A dog or a cat is drawn from fitted parts, which need only rough boundaries. */
function countTiles({ faces, pets }, rect) {
    const headWidth = Math.max(0, ...faces.map(({ bounds }) => bounds.width));
    const count =
        pets.some(({ breed }) => !breed.species) && faces.length === 0
            ? 0
            : (TILE_COUNTS.perHeadWidth * getLongEdge(rect)) / headWidth;
    return clamp(count, TILE_COUNTS.min, TILE_COUNTS.max);
}

async function findBoundaries(runner, layer, subject, { rect, region }) {
    const size = chooseInputSize(rect, countTiles(subject, rect));
    const locateCell = ({ x, y }) => [
        ((y - rect.y) * size.height) / rect.height / CELL_SIZE,
        ((x - rect.x) * size.width) / rect.width / CELL_SIZE,
    ];
    const points = spreadPoints(region, (POINTS_PER_TILE * getArea(size)) / TILE_SIZE ** 2);
    const partCells = repeatPoints(points, BATCH_SIZE * Math.ceil(points.length / BATCH_SIZE)).map((point) =>
        locateCell(point).map(Math.round),
    );
    const [topLeft, , bottomRight] = getCorners(getBoundingRect(region.flat()));
    const subjectCells = [...selectCorePoints(points, region, subject), topLeft, bottomRight].map(locateCell);

    const pixelMap = runner.readLayer(layer, { rect, size });
    const outputs = await runner.runModel('boundaryDetector', [pixelMap], {
        gamma: { data: [measureGamma(pixelMap, partCells)], dims: [1] },
        partPoints: { data: partCells.flat(), dims: [partCells.length, 2] },
        subjectPoints: { data: subjectCells.flat(), dims: [subjectCells.length, 2] },
    });
    const toGrayMap = (data, scale) => ({ width: scale * size.width, height: scale * size.height, data, rect });
    return {
        boundaries: toGrayMap(outputs.boundaries, 1 / 2),
        objectMask: runner.createMask(toGrayMap(outputs.subject, 1 / 4)),
    };
}

export function findSubjectBoundaries(runner, layers, subject) {
    const bounds = getBoundingRect([...subject.silhouette, ...subject.hands.map(({ joints }) => joints)].flat());
    const layer = findSharpestLayer(layers, bounds);
    const rect = snapToPixels(layer, expandRect(bounds, SUBJECT_MARGIN * getLongEdge(bounds)));
    return findBoundaries(runner, layer, subject, { rect, region: subject.petRegion ?? subject.silhouette });
}

export function findSceneBoundaries(runner, layer, subject) {
    return findBoundaries(runner, layer, subject, { rect: layer.rect, region: [getCorners(layer.rect)] });
}

// Lengths are in the face space of a head, where the ears lie at y = 0 and the chin at y = 50. Areas are counts of cells.
import { createRange, getMean, getMedian } from '../../../../../utilities/math/series';
import { getBounds } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { isBaby } from '../../../../subject/classes/classifyFaces';
import { FOREHEAD_TOP } from '../../../faces/landmarks';
import { SIDES } from '../../../featureKit/faceSpace';
import { createReaders, isNearestHead } from './photoReaders';

const CELL_SIZE = 10;
const MAX_GAP = 45;
const MAX_BABY_LENGTH = 30;
const NAPE_Y = 32;
/** A skull that lies this far beside its face shows only one ear. */
const TURNED_SHIFT = 8;

function listCells({ space, skullX }, heads, isHair) {
    const columns = createRange(skullX - 135, skullX + 135, CELL_SIZE);
    const rows = createRange(-145, 135, CELL_SIZE)
        .map((y) =>
            columns.map((x) => ({ x, y })).filter((point) => isHair(point) && isNearestHead(space, point, heads)),
        )
        .filter((row) => row.length > 0);
    // What starts below the chin, far from the rest, is wool or a beard.
    const gapIndex = rows.findIndex(([{ y }], index) => y > 30 && y - (rows[index - 1]?.[0].y ?? 10) > MAX_GAP);
    return (gapIndex < 0 ? rows : rows.slice(0, gapIndex)).flat();
}

/** Returns how far the hair hangs over the left, the middle and the right of the forehead. */
function measureFringe({ landmarks, skullX }, isHair) {
    const top = landmarks?.[FOREHEAD_TOP] ?? { x: -skullX, y: -48 };
    return [-22, 0, 22].map(
        (dx) => createRange(-30, 22, 4).findLast((dy) => isHair(movePoint(top, dx + 0.8 * skullX, dy))) ?? -30,
    );
}

/** Returns the share of the ears and of the jaw behind them that hair hides. */
function measureEarCover({ skullX }, isHair) {
    const sides = Math.abs(skullX) > TURNED_SHIFT ? [Math.sign(skullX)] : SIDES;
    const points = sides.flatMap((side) =>
        [46, 52].flatMap((x) => [-2, 6, 14].map((y) => ({ x: side * x - 0.2 * skullX, y }))),
    );
    return getMean(points.map(isHair));
}

function measureTexture(cells, { isHair, getFibers }) {
    const isDeep = (point) =>
        [-CELL_SIZE, CELL_SIZE].every(
            (offset) => isHair(movePoint(point, offset, 0)) && isHair(movePoint(point, 0, offset)),
        );
    const fibers = cells.filter(isDeep).map(getFibers);
    const [amplitude, coherence] = ['amplitude', 'coherence'].map((name) =>
        getMedian(fibers.map((sample) => sample[name])),
    );
    return { amplitude, coherence, deepArea: fibers.length };
}

/**
 * Describes the hair of a person, whose head is one of `heads`. Its `lowArea` hangs below a short haircut, and each of its
 * `sideAreas` stands out from one. Its `chestAreas` lie on the left and the right shoulder.
 */
export function measureHair(person, heads, results) {
    const { head } = person;
    const readers = createReaders(head.space, results);
    // From behind, even short hair lies where the ears and the cheeks of a guessed face would be.
    const { isGuessed } = person.detectedFace;
    const earCover = isGuessed ? 0 : measureEarCover(head, readers.isHair);
    const cells = listCells(head, heads, readers.isHair).filter(
        ({ y }) => !isBaby(person) || earCover > 0 || y < MAX_BABY_LENGTH,
    );
    const shift = Math.abs(head.skullX);
    const countCells = (isCounted) => cells.filter(({ x, y }) => isCounted(x - head.skullX, y)).length;
    return {
        ...measureTexture(cells, readers),
        area: cells.length,
        lowArea: countCells((x, y) => y > (isGuessed ? NAPE_Y : 8 + 1.1 * shift)),
        sideAreas: SIDES.map((side) => countCells((x, y) => side * x > 62 + shift && y < 40)),
        chestAreas: SIDES.map((side) => countCells((x, y) => side * x > 0 && y > 60)),
        top: getBounds(cells.filter(({ x }) => Math.abs(x - head.skullX) < 20)).top,
        bottom:
            (createRange(5, 135, CELL_SIZE).findLast((row) => countCells((x, y) => y === row) > 1) ?? 0) - 0.6 * shift,
        fringe: measureFringe(head, readers.isHair),
        earCover,
    };
}

import { findIslandArcs } from './findIslandArcs';

/** The merge level above which a boundary is drawn at simplicity 0, and its growth per unit of simplicity. */
const BASE_LEVEL = 0.16;
const LEVEL_GROWTH = 1.4;
/** The outline length of a typical page, in boundary steps, and its decline per unit of simplicity. */
const BASE_LENGTH = 6000;
const LENGTH_DECLINE = 1.5;
/** How far the level moves toward the typical length: a busy photo loses lines and a faint one gains some. */
const LENGTH_WEIGHT = 0.3;
/** Boundaries below this level are noise, even on a page that has no others. */
const MIN_LEVEL = 0.03;
/** Outlines this far above the cut are major, and are drawn bolder. */
const MAJOR_LEVEL_RATIO = 1.5;

function findLevelForLength(merges, length) {
    let remainingLength = length;
    const lastMerge = merges.find((merge) => (remainingLength -= merge.length) < 0);
    return Math.max(MIN_LEVEL, lastMerge?.level ?? 0);
}

/** Cuts the merge hierarchy and returns `{ majorArcs, minorArcs }`. A higher `simplicity` only ever removes arcs. */
export function selectOutlines(merges, size, simplicity) {
    const fixedLevel = BASE_LEVEL * LEVEL_GROWTH ** simplicity;
    const lengthLevel = findLevelForLength(merges, BASE_LENGTH / LENGTH_DECLINE ** simplicity);
    const cutLevel = fixedLevel * (lengthLevel / fixedLevel) ** LENGTH_WEIGHT;

    const getArcsBetween = (lowLevel, highLevel) =>
        merges.filter(({ level }) => level > lowLevel && level <= highLevel).flatMap((merge) => merge.arcs);
    const majorArcs = getArcsBetween(MAJOR_LEVEL_RATIO * cutLevel, Infinity);
    const minorArcs = getArcsBetween(cutLevel, MAJOR_LEVEL_RATIO * cutLevel);
    const islandArcs = findIslandArcs(majorArcs.concat(minorArcs), size);
    const isKept = (arc) => !islandArcs.has(arc);
    return { majorArcs: majorArcs.filter(isKept), minorArcs: minorArcs.filter(isKept) };
}

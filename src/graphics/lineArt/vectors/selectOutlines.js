/** The merge level above which a boundary is drawn at simplicity 0, and its growth per unit of simplicity. */
const BASE_LEVEL = 1.5;
const LEVEL_GROWTH = 1.15;
/** The outline length of a typical page, in boundary steps, and its decline per unit of simplicity. */
const BASE_LENGTH = 6500;
const LENGTH_DECLINE = 1.5;
/** How far the level moves toward the typical length: a busy photo loses lines and a faint one gains some. */
const LENGTH_WEIGHT = 0.4;

function findLevelForLength(merges, length) {
    let remainingLength = length;
    const lastMerge = merges.find(({ arcs }) => {
        remainingLength -= arcs.reduce((total, arc) => total + arc.corners.length - 1, 0);
        return remainingLength < 0;
    });
    return lastMerge?.level ?? 0;
}

/** Cuts the merge hierarchy and returns the arcs above the cut. A higher `simplicity` only ever removes arcs. */
export function selectOutlines(merges, simplicity) {
    const fixedLevel = BASE_LEVEL * LEVEL_GROWTH ** simplicity;
    const lengthLevel = findLevelForLength(merges, BASE_LENGTH / LENGTH_DECLINE ** simplicity);
    const cutLevel = fixedLevel * Math.max(lengthLevel / fixedLevel, 0.4) ** LENGTH_WEIGHT;
    return merges.filter((merge) => merge.level > cutLevel).flatMap((merge) => merge.arcs);
}

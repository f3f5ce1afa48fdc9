const MIN_EDGE_RATIO = 0.01;
const MAX_EDGE_RATIO = 0.35;

/** `edgeRatio` is the share of edge pixels: a blank photo has too few and a busy one too many. */
export function needsClearSubjectHint(edgeRatio) {
    return edgeRatio < MIN_EDGE_RATIO || edgeRatio > MAX_EDGE_RATIO;
}

/**
 * Draws a picture as a horizontal line through its middle, and its silhouette if it has no background. The figure
 * counts as one cartoon child whenever the picture allows it.
 */
export function createFakeConverter(_skia, { width, height, silhouette, cutEdges, hasBackground, canComplete }) {
    async function convert({ thickness }) {
        const line = {
            points: [
                { x: 0, y: height / 2 },
                { x: width, y: height / 2 },
            ],
            isClosed: false,
        };
        const outlines = hasBackground ? [] : silhouette.map((points) => ({ points, isClosed: true }));
        const strokes = [line, ...outlines].map((stroke) => ({ ...stroke, width: 8 * thickness }));
        const drawing = { width, height, strokes, fills: [] };
        return {
            drawing,
            silhouette,
            faceBounds: [],
            cutEdges,
            hasBackground,
            isRedrawn: canComplete,
            looks: canComplete
                ? [{ kind: 'person', age: 'child', legwear: 'trousers', hasHat: true, hasGlasses: false }]
                : [],
            edgeRatio: 0.05,
        };
    }
    return { convert: jest.fn(convert), dispose() {} };
}

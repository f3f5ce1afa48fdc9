/** A framed portrait page with one closed square from (200, 300) to (600, 700). */
export const SQUARE_LINE_ART = {
    width: 800,
    height: 1000,
    strokes: [{ path: 'M20 20H780V980H20ZM200 300H600V700H200Z', width: 8 }],
    fills: [],
};

import { drawBead } from '../../animals/eyes';

export const drawEye = (x, y, radius) => ({
    ink: { strokes: [], fills: [drawBead({ x, y, radius, aspect: 1.15 })] },
    cover: [],
});

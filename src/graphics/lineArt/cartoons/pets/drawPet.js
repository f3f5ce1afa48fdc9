import { createPlacer, createPlainFigure, mapLayers } from '../figure';
import { drawBody } from './body';
import { drawHead } from './head';

/** Where a head turns on its neck, below its eyes. */
const PIVOT_Y = 30;

/** Returns the figure (see figure.js) of a `pet` of measuring/describePets.js. */
export function drawPet(pet) {
    const tiltPoint = createPlacer({ y: PIVOT_Y, angle: pet.headTilt });
    const layers = [
        ...mapLayers(drawBody(pet), ({ x, y }) => ({ x: pet.rumpSide * x, y })),
        ...mapLayers(drawHead(pet), ({ x, y }) => tiltPoint({ x, y: y - PIVOT_Y })),
    ];
    return createPlainFigure(layers);
}

import { SIDES } from '../../featureKit/faceSpace';
import { createPlacer, createPlainFigure, mapLayers } from '../figure';
import { SPECIES } from '../species';
import { drawBall } from './ball';
import { drawBody } from './body';
import { POSTURES } from './body/postures';
import { drawHead } from './head';

/** Where a head turns on its neck, below its eyes. */
const PIVOT_Y = 30;
const CROWN_Y = -52;

/** Forward paws or a ball would lie behind the legs of whoever pats it. */
const canBePatted = ({ posture, hasBall }) => !hasBall && !POSTURES[posture].hasForwardPaws;

/** Returns the figure (see figure.js) of a `pet` of measuring/describePets.js. Its `palms` are where it is patted. */
export function drawPet(pet) {
    if (pet.species) {
        const layers = SPECIES[pet.species].drawLayers(pet);
        return createPlainFigure(mapLayers(layers, ({ x, y }) => ({ x: -pet.rumpSide * x, y })));
    }
    const tiltPoint = createPlacer({ y: PIVOT_Y, angle: pet.headTilt });
    const body = drawBody(pet);
    const layers = [
        ...mapLayers(pet.hasBall ? [...body, drawBall(body)] : body, ({ x, y }) => ({ x: pet.rumpSide * x, y })),
        ...mapLayers(drawHead(pet), ({ x, y }) => tiltPoint({ x, y: y - PIVOT_Y })),
    ];
    return {
        ...createPlainFigure(layers),
        palms: (canBePatted(pet) ? SIDES : []).map((side) => tiltPoint({ x: 8 * side, y: CROWN_Y - PIVOT_Y })),
    };
}

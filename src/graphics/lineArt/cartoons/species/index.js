// Each species of subject/classes/species.js has one drawing, which looks right and stands on y = 0.
import { drawChicken, drawDuck, drawSongbird } from './birds';
import { drawCow } from './cow';
import { drawFish } from './fish';
import { drawHorse } from './horse';
import { drawLizard } from './lizard';
import { drawParrot } from './parrot';
import { drawPig } from './pig';
import { drawRabbit } from './rabbit';
import { drawGuineaPig, drawHamster } from './rodents';
import { drawGoat, drawSheep } from './sheep';
import { drawTurtle } from './turtle';

/** `drawLayers` takes a pet of pets/measuring/describePets.js, and `scale` is its size beside people. */
export const SPECIES = {
    rabbit: { drawLayers: drawRabbit, scale: 0.7, canHavePatches: true },
    hamster: { drawLayers: drawHamster, scale: 0.6 },
    guineaPig: { drawLayers: drawGuineaPig, scale: 0.7 },
    parrot: { drawLayers: drawParrot, scale: 0.7 },
    songbird: { drawLayers: drawSongbird, scale: 0.6 },
    fish: { drawLayers: drawFish, scale: 0.6 },
    turtle: { drawLayers: drawTurtle, scale: 0.7 },
    lizard: { drawLayers: drawLizard, scale: 0.7 },
    horse: { drawLayers: drawHorse, scale: 1.3, canHavePatches: true },
    cow: { drawLayers: drawCow, scale: 1.25, canHavePatches: true, canHaveHorns: true },
    sheep: { drawLayers: drawSheep, scale: 0.95, canHaveHorns: true },
    goat: { drawLayers: drawGoat, scale: 0.95, canHavePatches: true, canHaveHorns: true },
    pig: { drawLayers: drawPig, scale: 0.9, canHavePatches: true },
    chicken: { drawLayers: drawChicken, scale: 0.75 },
    duck: { drawLayers: drawDuck, scale: 0.7 },
};

import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { HAIRLESS_CLASSES, SPECIES_CLASSES } from './breeds';
import { classifyRect, sumGroups } from './classifyRect';
import { GARMENT_CLASSES } from './garments';

/** The indexes in ImageNet of what is drawn in a way of its own. */
const SUBJECT_CLASSES = {
    dog: SPECIES_CLASSES.dog.filter((index) => !HAIRLESS_CLASSES.includes(index)),
    cat: SPECIES_CLASSES.cat,
    teddy: [850],
    daisy: [985],
    // Acoustic guitar, banjo and electric guitar
    guitar: [402, 420, 546],
    lolly: [929],
    umbrella: [879],
    bubbles: [971],
    swing: [843],
    // Bathing cap, snorkel, swimming trunks, sandbar and scuba diver
    swimRing: [433, 801, 842, 977, 983],
    // Its candles
    cake: [470],
    // Tandem, mountain bike, tricycle and unicycle
    bicycle: [444, 671, 870, 880],
    basketball: [430],
    // A small soccer ball is also taken for a volleyball.
    soccerBall: [805, 890],
    tennisBall: [852],
    // Bobsled and snowmobile
    sled: [450, 802],
    skis: [795],
    // Bobsled, dogsled, ski, ski mask, snowmobile and snowplow
    winter: [450, 537, 795, 796, 802, 803],
    // Alp, cliff, lakeside, promontory, sandbar, seashore, valley and volcano
    landscape: [970, 972, 975, 976, 977, 978, 979, 980],
    dress: GARMENT_CLASSES.dress,
};

/** Resolves to the `probabilities` of all classes for a rough `subject`, and to those of its `classes` by name. */
export async function identifySubject(runner, layers, { silhouette, isDistinct }) {
    const bounds = isDistinct ? getBoundingRect(silhouette.flat()) : layers[0].rect;
    const probabilities = await classifyRect(
        runner,
        layers,
        createSquare(getCenter(bounds), 1.1 * getLongEdge(bounds)),
    );
    return { probabilities, classes: sumGroups(SUBJECT_CLASSES, probabilities) };
}

/** Returns 'dog' or 'cat' if the subject surely is one. */
export const findPetKind = (classes) => ['dog', 'cat'].find((kind) => classes[kind] > 0.7);

export const showsDaisies = ({ classes, faces }) => classes.daisy > 0.8 && faces.length === 0;

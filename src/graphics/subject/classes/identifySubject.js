import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { PET_CLASSES } from './breeds';
import { classifyRect, sumGroups } from './classifyRect';
import { GARMENT_CLASSES } from './garments';

/** The indexes in ImageNet of what is drawn in a way of its own. */
const SUBJECT_CLASSES = {
    ...PET_CLASSES,
    teddy: [850],
    daisy: [985],
    // Acoustic guitar, banjo and electric guitar
    guitar: [402, 420, 546],
    swing: [843],
    basketball: [430],
    // A small soccer ball is also taken for a volleyball.
    soccerBall: [805, 890],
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

export const showsDaisies = ({ classes, faces }) => classes.daisy > 0.8 && faces.length === 0;

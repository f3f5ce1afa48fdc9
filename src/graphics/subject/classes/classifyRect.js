import { sumValues } from '../../../utilities/math/series';
import { findSharpestLayer } from '../../photo/layers';
import { intersectRects } from '../../photo/rects';

const INPUT_SIZE = { width: 224, height: 224 };

/** Resolves to the probability of each class of ImageNet in `rect`. The first of `layers` is the whole photo. */
export async function classifyRect(runner, layers, requestedRect) {
    // The model takes a black margin for the frame of a screen.
    const rect = intersectRects(layers[0].rect, requestedRect);
    const pixelMap = runner.readLayer(findSharpestLayer(layers, rect), { rect, size: INPUT_SIZE });
    const { probabilities } = await runner.runModel('imageClassifier', [pixelMap]);
    return probabilities;
}

/** Returns the probability of each of `groups`, which list the indexes of their classes. */
export function sumGroups(groups, probabilities) {
    return Object.fromEntries(
        Object.entries(groups).map(([name, indexes]) => [
            name,
            sumValues(indexes.map((index) => probabilities[index])),
        ]),
    );
}

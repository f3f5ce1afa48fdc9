import { DEFAULT_FRAMING } from '../../utilities/create/framing';
import { getRasterSize } from '../page/pageSize';
import { cropPhoto, narrowFraming } from '../photo/cropPhoto';
import { flattenLayer } from '../photo/layers';
import { findSubject } from './findSubject';
import { createModelRunner } from './modelRunner';

const NO_SUBJECT = { silhouette: null, faces: [], isDistinct: false };

export async function analyzePhoto(skia, photo, { inference, framing = DEFAULT_FRAMING }) {
    const framedImage = await cropPhoto(skia, photo, framing);
    const rect = { x: 0, y: 0, ...getRasterSize({ width: framedImage.width(), height: framedImage.height() }) };
    const layers = [];
    function addLayer(image, layerRect) {
        layers.push({ image: flattenLayer(skia, { image, rect: layerRect }), rect: layerRect });
        image.dispose();
        return layers.at(-1);
    }
    const loadCloseUp = async (r) => addLayer(await cropPhoto(skia, photo, narrowFraming(framing, rect, r)), r);
    const runner = createModelRunner(skia, inference);
    const subject = await findSubject(runner, addLayer(framedImage, rect), loadCloseUp)
        .catch((error) => ({ ...NO_SUBJECT, error }))
        .finally(runner.releaseMasks);
    return { ...subject, framing, rect, layers, dispose: () => layers.forEach(({ image }) => image.dispose()) };
}

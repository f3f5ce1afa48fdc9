// A cutout is a photo whose background is transparent, so its alpha channel is its mask.
import { getRasterSize } from '../page/pageSize';
import { drawLayer, readView } from '../photo/layers';
import { findFaces } from './findFaces';
import { fitLandmarks } from './fitLandmarks';
import { MASK_LEVEL } from './modelRunner';
import { segmentPeople } from './segmentPeople';
import { traceSilhouette } from './traceSilhouette';

const ALPHA_CHANNEL = 3;
const MASK_LONG_EDGE = 512;
const SAMPLE_SIZE = { width: 32, height: 32 };
/** Less than this is only the rounded corners of a screenshot. */
const MIN_TRANSPARENT_SHARE = 0.05;

/** Returns the silhouette of `layer` if it is a cutout, or null. */
export function traceCutout(skia, layer) {
    const { rect } = layer;
    const readPixelMap = (size) => readView(skia, { rect, size }, (canvas) => drawLayer(skia, canvas, layer));
    const { data } = readPixelMap(SAMPLE_SIZE);
    const alphas = data.filter((_, offset) => offset % 4 === ALPHA_CHANNEL);
    if (alphas.filter((alpha) => alpha < MASK_LEVEL).length < MIN_TRANSPARENT_SHARE * alphas.length) {
        return null;
    }
    const map = readPixelMap(getRasterSize(rect, MASK_LONG_EDGE));
    const silhouette = traceSilhouette(map, rect, { channel: ALPHA_CHANNEL });
    return silhouette.length > 0 ? silhouette : null;
}

export async function findCutoutSubject(runner, layer, silhouette) {
    const faces = await findFaces(runner, layer);
    return {
        silhouette,
        parts: faces.length > 0 ? [(await segmentPeople(runner, layer)).parts] : [],
        faces: await Promise.all(faces.map((face) => fitLandmarks(runner, layer, face))),
        poses: [],
        isDistinct: true,
    };
}

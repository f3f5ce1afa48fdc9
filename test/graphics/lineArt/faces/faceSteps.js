// Positions are pixels of dev/samples/photo.jpg, a 512 x 512 portrait of a smiling woman with bangs.
import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { transformInk } from '../../../../src/graphics/drawing/drawing';
import { drawFaces, measureFaces } from '../../../../src/graphics/lineArt/faces';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { drawLayer } from '../../../../src/graphics/photo/layers';
import { analyzePhoto } from '../../../../src/graphics/subject/analyzePhoto';
import { createPicture } from '../../../../src/graphics/subject/createPicture';
import { labelPaperAreas } from '../../../support/paperAreas';
import { realInference } from '../../../support/realInference';

const { PaintStyle, Skia } = skia;

export const PHOTO_SIZE = 512;
const PART_COLORS = { hair: '#FF0000', face: '#00FF00', body: '#0000FF', other: '#000000' };
const WHOLE_PHOTO = 'M0 0H512V512H0Z';
/** The square of the photo that is rendered, and its size as a Drawing. */
const VIEW = { x: 140, y: 20, size: 200, drawingSize: 1200 };

export const STANDARD = { simplicity: 0, lineScale: 1, widths: { outline: 13, detail: 9 } };

export async function loadSamplePicture() {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(readFileSync('dev/samples/photo.jpg')));
    const analysis = await analyzePhoto(skia, { image }, { inference: realInference });
    if (analysis.error) {
        throw analysis.error;
    }
    return createPicture(skia, analysis, { background: 'photo' });
}

/** Paints `shapes`, each `{ path, color, strokeWidth? }`, over one image of the picture. Its landmarks stay. */
export function paintOver(picture, shapes, imageName = 'image') {
    const surface = Skia.Surface.Make(PHOTO_SIZE, PHOTO_SIZE);
    const rect = { x: 0, y: 0, width: PHOTO_SIZE, height: PHOTO_SIZE };
    drawLayer(skia, surface.getCanvas(), { image: picture[imageName], rect });
    for (const { path, color, strokeWidth = 0 } of shapes) {
        const paint = Skia.Paint();
        paint.setColor(Skia.Color(color));
        paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
        paint.setStrokeWidth(strokeWidth);
        surface.getCanvas().drawPath(Skia.Path.MakeFromSVGString(path), paint);
    }
    return { ...picture, [imageName]: surface.makeImageSnapshot() };
}

/** Marks `shape` as 'hair', 'face', 'body' or 'other' in the model's parts. */
export function markPart(picture, part, shape) {
    return paintOver(picture, [{ ...shape, color: PART_COLORS[part] }], 'parts');
}

/** Replaces the model's boundaries with one ridge along `path`. */
export function replaceBoundaries(picture, path) {
    const { image } = paintOver(picture, [
        { path: WHOLE_PHOTO, color: '#141414' },
        { path, color: '#A0A0A0', strokeWidth: 6 },
    ]);
    return { ...picture, boundaries: image };
}

export function measurePortraits(picture) {
    const renderer = createRenderer(skia);
    const portraits = measureFaces(picture, renderer);
    renderer.releaseImages();
    return portraits;
}

export function mapLandmarks(picture, mapLandmark) {
    const [face] = picture.faces;
    return { ...picture, faces: [{ ...face, landmarks: face.landmarks.map(mapLandmark) }] };
}

/** Makes the face `factor` times as large on the page. */
export function scalePicture(picture, factor) {
    const scaled = mapLandmarks(picture, ({ x, y, z }) => ({ x: factor * x, y: factor * y, z: factor * z }));
    return { ...scaled, width: factor * picture.width, height: factor * picture.height };
}

/** Draws the faces of `picture`, and returns queries about the areas that a fill would color. */
export function renderFaces(picture, style = STANDARD) {
    const { ink } = drawFaces(measurePortraits(picture), style);

    const zoom = VIEW.drawingSize / VIEW.size;
    const placement = { scale: (zoom * PHOTO_SIZE) / picture.width, x: -zoom * VIEW.x, y: -zoom * VIEW.y };
    const drawing = { width: VIEW.drawingSize, height: VIEW.drawingSize, ...transformInk(ink, placement) };
    const { areas, getLabel } = labelPaperAreas(drawing);

    /** Returns the label of the area at a position, or 0 on ink. */
    const getArea = ([x, y]) => getLabel({ x: zoom * (x - VIEW.x), y: zoom * (y - VIEW.y) });

    function listLabels([left, top, right, bottom]) {
        const labels = [];
        for (let y = top; y <= bottom; y += 0.25) {
            for (let x = left; x <= right; x += 0.25) {
                labels.push(getArea([x, y]));
            }
        }
        return labels;
    }

    return {
        ink,
        getArea,
        /** Counts the areas in a box, without specks that no finger could hit. */
        countAreas: (box) => new Set(listLabels(box).filter((label) => areas[label - 1] > 40)).size,
        getInkShare(box) {
            const labels = listLabels(box);
            return labels.filter((label) => label === 0).length / labels.length;
        },
    };
}

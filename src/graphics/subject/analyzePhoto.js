import { DEFAULT_FRAMING } from '../../utilities/create/framing';
import { getRasterSize } from '../page/pageSize';
import { cropPhoto, narrowFraming } from '../photo/cropPhoto';
import { addPets } from './addPets';
import { classifyFaces } from './classes/classifyFaces';
import { addGarments } from './classes/garments';
import { identifySubject } from './classes/identifySubject';
import { findCutoutSubject, traceCutout } from './cutout';
import { findSceneBoundaries, findSubjectBoundaries } from './findBoundaries';
import { findSubject, NO_SUBJECT } from './findSubject';
import { findHands } from './hands/findHands';
import { isFlowerDisk, isPartOfScene } from './isDistinctSubject';
import { findSheetRect, isLineDrawing } from './isLineDrawing';
import { createModelRunner } from './modelRunner';
import { refineSilhouette } from './refineSilhouette';
import { segmentHeads } from './segmentPeople';

/** Resolves to `roughSubject` with its pets, boundaries, exact silhouette, heads and hands. */
async function addDetails(runner, layers, roughSubject) {
    const [photo, closeUp = photo] = layers;
    const { classes, probabilities } = await identifySubject(runner, layers, roughSubject);
    const { masks, coats, ...subject } = await addPets(runner, layers, { ...roughSubject, classes }, probabilities);
    subject.isDistinct &&= !(masks && (isFlowerDisk(subject) || isPartOfScene(subject, photo.rect)));
    subject.hands = await findHands(runner, closeUp, subject);
    const { boundaries, objectMask } = await (subject.isDistinct
        ? findSubjectBoundaries(runner, layers, subject)
        : findSceneBoundaries(runner, photo, subject));
    const headParts = await segmentHeads(runner, layers, subject.faces);
    return {
        ...subject,
        ...(masks && (await refineSilhouette(runner, subject, { masks, coats, objectMask, boundaries }))),
        faces: await addGarments(
            runner,
            layers,
            await classifyFaces(runner, layers, subject.faces),
            subject.accessories,
        ),
        boundaries: [boundaries],
        parts: [...subject.parts, ...headParts],
    };
}

/** Resolves to the subject in the first of `layers`, or to `{ drawingRect }` if it shows a line drawing. */
async function findContent(runner, layers, { cutout, loadCloseUp }) {
    const [photo] = layers;
    if (isLineDrawing(runner, photo)) {
        return { drawingRect: photo.rect };
    }
    if (cutout) {
        return addDetails(runner, layers, await findCutoutSubject(runner, photo, cutout));
    }
    const subject = await findSubject(runner, photo, loadCloseUp);
    const drawingRect = subject.silhouette?.length === 1 && findSheetRect(runner, photo, subject.silhouette);
    return drawingRect ? { drawingRect } : addDetails(runner, layers, subject);
}

/**
 * Runs all inference for what `framing` shows of `photo`, and resolves to the analysis that `createPicture` takes. If
 * inference fails or `signal` aborts, the analysis has no subject and holds the `error`. The caller disposes of it.
 */
export async function analyzePhoto(skia, photo, { inference, framing = DEFAULT_FRAMING, signal }) {
    const runner = createModelRunner(skia, inference, signal);
    const framedImage = await cropPhoto(skia, photo, framing);
    const rect = { x: 0, y: 0, ...getRasterSize({ width: framedImage.width(), height: framedImage.height() }) };
    const wholePhoto = { image: framedImage, rect };
    const cutout = traceCutout(skia, wholePhoto);
    const layers = [wholePhoto];

    async function loadCloseUp(closeUpRect) {
        const closeUp = {
            image: await cropPhoto(skia, photo, narrowFraming(framing, rect, closeUpRect)),
            rect: closeUpRect,
        };
        layers.push(closeUp);
        return closeUp;
    }

    const analysis = {
        ...NO_SUBJECT,
        framing,
        rect,
        layers,
        drawingRect: null,
        isCutout: cutout !== null,
        dispose: () => layers.forEach(({ image }) => image.dispose()),
    };
    try {
        return { ...analysis, ...(await findContent(runner, layers, { cutout, loadCloseUp })) };
    } catch (error) {
        return { ...analysis, silhouette: cutout, isDistinct: cutout !== null, error };
    } finally {
        runner.releaseMasks();
    }
}

/** Resolves to `analysis` with the boundaries around its subject too, which a page of the whole photo needs. */
export async function analyzeBackground(skia, analysis, { inference, signal }) {
    if (!analysis.isDistinct || analysis.error) {
        return analysis;
    }
    const runner = createModelRunner(skia, inference, signal);
    try {
        const { boundaries } = await findSceneBoundaries(runner, analysis.layers[0], analysis);
        return { ...analysis, boundaries: [boundaries, ...analysis.boundaries] };
    } catch (error) {
        return { ...analysis, error };
    } finally {
        runner.releaseMasks();
    }
}

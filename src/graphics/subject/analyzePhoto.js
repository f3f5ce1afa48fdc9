import { DEFAULT_FRAMING } from '../../utilities/create/framing';
import { getRasterSize } from '../page/pageSize';
import { cropPhoto, narrowFraming } from '../photo/cropPhoto';
import { addPets } from './addPets';
import { classifyFaces } from './classes/classifyFaces';
import { addGarments } from './classes/garments';
import { identifySubject } from './classes/identifySubject';
import { findCutoutSubject, traceCutout } from './cutout';
import { findSceneBoundaries, findSubjectBoundaries } from './findBoundaries';
import { findProp, showsPetBall } from './findProp';
import { findSubject, NO_SUBJECT } from './findSubject';
import { findHands } from './hands/findHands';
import { isFlowerDisk, isPartOfScene } from './isDistinctSubject';
import { findSheetRect, isLineDrawing } from './isLineDrawing';
import { createModelRunner } from './modelRunner';
import { findMistakenDogs } from './pets/findMistakenDogs';
import { canBePetPortrait, endsLevel } from './pets/isPetPortrait';
import { refineSilhouette } from './refineSilhouette';
import { excludeProps } from './segmentAnimals';
import { segmentHeads } from './segmentPeople';
import { selectCartoonFaces, shouldRedraw } from './shouldRedraw';

/** Resolves to `roughSubject` with its pets, the ages and the clothes of its people, and close views of their heads. */
async function describeSubject(runner, layers, roughSubject) {
    const { classes, probabilities } = await identifySubject(runner, layers, roughSubject);
    const objects = await findMistakenDogs(runner, layers, roughSubject);
    const subject = await addPets(runner, layers, { ...roughSubject, classes, objects }, probabilities);
    const isInScene = () => isFlowerDisk(subject) || isPartOfScene(subject, layers[0].rect);
    const isDistinct = subject.isDistinct && !(subject.masks && isInScene());
    const faces = await classifyFaces(runner, layers, subject.faces);
    return {
        ...subject,
        isDistinct,
        faces: await addGarments(runner, layers, faces, subject.accessories),
        parts: [...subject.parts, ...(await segmentHeads(runner, layers, faces))],
        prop: findProp(subject),
        hasPetBall: faces.length === 0 && showsPetBall(subject),
        isPetPortrait: isDistinct && canBePetPortrait(subject, layers),
    };
}

/** Resolves to `describedSubject` with what only tracing needs: its hands, its boundaries and its exact silhouette. */
async function traceSubject(runner, layers, describedSubject) {
    const [photo, closeUp = photo] = layers;
    const maskedSubject = { ...describedSubject, ...(await describedSubject.completeMasks?.()) };
    const { masks, coats, ...subject } = { ...maskedSubject, ...excludeProps(runner, maskedSubject) };
    subject.hands = await findHands(runner, closeUp, subject);
    const { boundaries, objectMask } = await (subject.isDistinct
        ? findSubjectBoundaries(runner, layers, subject)
        : findSceneBoundaries(runner, photo, subject));
    const exactSubject = {
        ...subject,
        ...(masks && (await refineSilhouette(runner, subject, { masks, coats, objectMask, boundaries }))),
        boundaries: [boundaries],
    };
    return { ...exactSubject, isPetPortrait: subject.isPetPortrait && endsLevel(exactSubject, photo.rect) };
}

async function addDetails(runner, layers, roughSubject, allowsCartoon) {
    const subject = await describeSubject(runner, layers, roughSubject);
    return allowsCartoon && subject.isDistinct && shouldRedraw(selectCartoonFaces(subject), subject)
        ? { ...subject, isOnlyForCartoon: true }
        : traceSubject(runner, layers, subject);
}

/** Resolves to the subject in the first of `layers`, or to `{ drawingRect }` if it shows a line drawing. */
async function findContent(runner, layers, { cutout, loadCloseUp, allowsCartoon }) {
    const [photo] = layers;
    if (isLineDrawing(runner, photo)) {
        return { drawingRect: photo.rect };
    }
    if (cutout) {
        return addDetails(runner, layers, {
            objects: [],
            poses: [],
            ...(await findCutoutSubject(runner, photo, cutout)),
        });
    }
    const subject = await findSubject(runner, photo, loadCloseUp);
    const drawingRect = subject.silhouette?.length === 1 && findSheetRect(runner, photo, subject.silhouette);
    return drawingRect ? { drawingRect } : addDetails(runner, layers, subject, allowsCartoon);
}

/**
 * Runs all inference for what `framing` shows of `photo`, and resolves to the analysis that `createPicture` takes. If
 * inference fails or `signal` aborts, the analysis has no subject and holds the `error`. The caller disposes of it.
 * If the picture's options `allowsCartoon`, the analysis of most cartoons skips what only tracing needs, and
 * `isOnlyForCartoon`.
 */
export async function analyzePhoto(
    skia,
    photo,
    { inference, framing = DEFAULT_FRAMING, allowsCartoon = false, signal },
) {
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
        return { ...analysis, ...(await findContent(runner, layers, { cutout, loadCloseUp, allowsCartoon })) };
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

// The person segmenter marks everybody in a photo, and often the blanket or the seat under them. Poses tell which of
// that belongs to the people in the foreground.
import { offsetContours, uniteContours } from '../drawing/clipping';
import { containsPoint, getDistance, getSignedArea, simplifyRegion } from '../drawing/curves';
import { createEllipse, getCentroid, movePoint } from '../drawing/shapes';
import { getCenter } from '../photo/rects';
import { isBareSkin } from './segmentPeople';
import { traceUnion } from './traceSilhouette';

/** What hair and the poses' masks each count toward the silhouette, beside those of findSubject.js. */
const VOTE = 0.15;
/** In face sizes, how much a pose's mask can miss around each. */
const MARGINS = { body: 0.17, hand: 0.7, head: 0.65 };
/** In face sizes. Hair that is farther from every face is somebody else's. */
const MAX_HAIR_DISTANCE = 1.3;
/** In square face sizes. Smaller hair is that of somebody farther away. */
const MIN_COMPANION_HAIR_AREA = 0.5;

/** Returns the region around `bodies`, or null if it would leave out the owner of some `hair`, who faces away. */
function findOwnRegion({ bodies, hair, faces, poses }) {
    const faceSize = Math.max(...faces.map(({ bounds }) => bounds.width));
    const createCircle = (center, margin) => [createEllipse(center, margin * faceSize, margin * faceSize)];
    const centers = faces.map(({ bounds }) => getCenter(bounds));
    const ownHair = hair.filter((contour) =>
        centers.some((center) => getDistance(center, getCentroid(contour)) < MAX_HAIR_DISTANCE * faceSize),
    );
    const hipsY = Math.max(...poses.map(({ hips }) => hips.y));
    const region = uniteContours([
        ...[bodies, ownHair].map((part) =>
            offsetContours(simplifyRegion(part, faceSize / 10), MARGINS.body * faceSize),
        ),
        // The mask fades early on legs that leave the photo.
        bodies.map((contour) => contour.map((point) => movePoint(point, 0, point.y > hipsY ? faceSize : 0))),
        ...centers.map((center) => createCircle(center, MARGINS.head)),
        ...poses.flatMap(({ hands }) => hands.map(({ knuckle }) => createCircle(knuckle, MARGINS.hand))),
    ]);
    const isCompanion = (contour) =>
        getSignedArea(contour) > MIN_COMPANION_HAIR_AREA * faceSize ** 2 &&
        !containsPoint(region, getCentroid(contour));
    return hair.some(isCompanion) ? null : region;
}

/** Returns `{ masks, coats, poses, parts, accessories }` of the people with `faces` in the `views` of segmentSubject.js. */
export function isolatePeople(runner, { faces, poses: allPoses }, views) {
    const [{ subjectMask, animalMask }] = views;
    const { rect, parts, accessoryMask } = subjectMask;
    const traceMasks = (...masks) => traceUnion(runner, masks, rect, faces);
    // As a mask, parts show their first channel, which is hair.
    const hairMask = runner.createMask(parts);
    // The model also guesses the hands in pockets and behind things.
    const poses = allPoses.map((pose) => ({
        ...pose,
        hands: pose.hands.filter(({ wrist, knuckle }) => isBareSkin(parts, wrist) || isBareSkin(parts, knuckle)),
    }));
    // The wide view has no accessories if the faces were too small to be found in it.
    const accessoryMasks = views.flatMap((view) => view.subjectMask?.accessoryMask ?? []);
    const ownMask = runner.uniteMasks([...poses.map(({ mask }) => mask), ...accessoryMasks, animalMask], rect);
    const region =
        poses.length === faces.length
            ? findOwnRegion({ bodies: traceMasks(ownMask), hair: traceMasks(hairMask), faces, poses })
            : null;
    return {
        masks: [...views.flatMap(Object.values).filter(Boolean), ownMask, hairMask].map((mask) => ({
            weight: VOTE,
            ...mask,
            region,
        })),
        coats: traceMasks(hairMask, animalMask),
        poses,
        parts: [parts],
        accessories: traceMasks(accessoryMask),
    };
}

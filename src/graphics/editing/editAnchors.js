// An edit is one gesture: `{ tool, radius, points }`. In a recipe it also has a `decorationKey`. With a null key it is
// in photo units and follows the subject through crops and layouts. Otherwise it was made on a scene or on lettering:
// it is in page units, and applies only to a layout with the same key.
import { isMaskEdit } from '../../utilities/create/editTools';
import { indexRegion } from '../drawing/clipRegion';
import { invertTransform, mapPoints } from './photoTransform';

/** An edit this near the subject's silhouette belongs to the subject, in page units. */
const SUBJECT_MARGIN = 40;

export function mapEdit(edit, transform) {
    return { ...edit, radius: edit.radius * transform.scale, points: mapPoints(edit.points, transform) };
}

function isOnSubject({ points, radius }, subjectRegion) {
    const { containsPoint, isNearBoundary } = indexRegion(subjectRegion);
    const margin = radius + SUBJECT_MARGIN;
    return points.some(
        ({ x, y }) =>
            containsPoint({ x, y }) ||
            isNearBoundary({ left: x - margin, top: y - margin, right: x + margin, bottom: y + margin }),
    );
}

/** Converts an edit to a recipe's edit. `photoTransform` maps photo units to the units of `edit`. */
export function anchorToPhoto(edit, photoTransform) {
    return { ...mapEdit(edit, invertTransform(photoTransform)), decorationKey: null };
}

/** Converts a pen or eraser edit in the page units of `layout` to a recipe's edit. */
export function anchorLineEdit(edit, { photoTransform, subjectRegion, decorationKey }) {
    const isOnDecoration = decorationKey !== null && !isOnSubject(edit, subjectRegion);
    return isOnDecoration ? { ...edit, decorationKey } : anchorToPhoto(edit, photoTransform);
}

export function isEditActive({ decorationKey }, layout) {
    return decorationKey === null || decorationKey === layout.decorationKey;
}

/** Returns the pen and eraser edits of a recipe that apply to `layout`, in page units. */
export function placeLineEdits(edits, layout) {
    return edits
        .filter((edit) => !isMaskEdit(edit) && isEditActive(edit, layout))
        .map((edit) => (edit.decorationKey === null ? mapEdit(edit, layout.photoTransform) : edit));
}

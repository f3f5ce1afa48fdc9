import { containsPoint } from '../drawing/curves';
import { getCentroid } from '../drawing/shapes';
import { containsFace } from './removeSpecks';

/**
 * Beside a person or an animal, a separate part with neither one of `faces` nor any of the region `coats`, which is
 * hair and fur, is only a prop.
 */
export function removeProps(contours, { faces, coats }) {
    const isBody = (contour) =>
        faces.some((face) => containsFace([contour], face)) ||
        coats.some(
            (coat) => containsPoint([contour], getCentroid(coat)) || containsPoint([coat], getCentroid(contour)),
        );
    const bodies = contours.filter(isBody);
    const isInBody = (contour) => bodies.includes(contour) || containsPoint(bodies, contour[0]);
    return bodies.length > 0 ? contours.filter(isInBody) : contours;
}

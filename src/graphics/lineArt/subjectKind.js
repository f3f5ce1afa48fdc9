import { sumValues } from '../../utilities/math/series';

/** In picture units. */
const PORTRAIT_FACE_SIZE = 480;
/** An object is angular if straight arcs of this `length`, in working pixels, make up this `share` of its edges. */
const ANGULAR = { length: 45, share: 0.3 };

const sumLengths = (arcs) => sumValues(arcs.map(({ length }) => length));

/**
 * Returns 'portrait', 'angularObject', 'roundObject', or 'organic' for a person, an animal, a natural scene or a photo
 * that no model has seen.
 */
export function classifySubject({ picture: { faces, animals, silhouette, hasInferenceError }, coat, edges }) {
    if (hasInferenceError || coat || faces.length > 0 || animals.length > 0) {
        return faces.some(({ bounds }) => bounds.width > PORTRAIT_FACE_SIZE) ? 'portrait' : 'organic';
    }
    const arcs = edges.flatMap((edge) => edge.arcs);
    const straightArcs = arcs.filter(({ length, curvature }) => length > ANGULAR.length && Math.abs(curvature) < 0.001);
    if (sumLengths(straightArcs) > ANGULAR.share * sumLengths(arcs)) {
        return 'angularObject';
    }
    return silhouette ? 'roundObject' : 'organic';
}

export const isObject = (subjectKind) => subjectKind === 'roundObject' || subjectKind === 'angularObject';

import { clamp } from '../../../utilities/clamp';
import { getMean, getQuantile } from '../../../utilities/math/series';
import { fitParameters } from './fitParameters';
import { CIRCLE, listVisibleSides, placeShape } from './headSpace';
import { sampleMean, samplePoints } from './readHead';

// `tilt` is that of the eye on the right. A drawn eye is at least `minRadiusX` wide, which keeps it friendly.
const DOG_EYE = { radiusX: 5.4, radiusY: 4, tilt: 0, minRadiusX: 6.4, aspectRange: [0.7, 0.78] };
const CAT_EYE = { radiusX: 7.6, radiusY: 6, tilt: -0.15, minRadiusX: 8.4, aspectRange: [0.72, 0.92] };
const ENLARGEMENT = 1.14;
/** Eyes that the detector barely saw are closed, unless they are light or long hair or fur this dark can hide them. */
const CLOSED_EYE = { maxEvidence: 0.55, minFurLightness: 0.62 };

/** An eye has dark lids, with lighter fur and the model's boundary just outside them. */
function fitEye({ getLightness, getContrast, getCrease, getBoundary }, expected) {
    const getRimScore = (x, y) => 0.6 * getContrast(x, y) + 1.2 * getBoundary(x, y) + 1.2 * getLightness(x, y);
    const getLidScore = (x, y) => 0.4 * getCrease(x, y) + 0.3 * getContrast(x, y) - 1.2 * getLightness(x, y);
    const priors = {
        x: [expected.x, 2.2],
        y: [expected.y, 2.2],
        radiusX: [expected.radiusX, 0.11 * expected.radiusX],
        radiusY: [expected.radiusY, 0.17 * expected.radiusY],
        tilt: [expected.tilt, 0.12],
    };
    return fitParameters(
        priors,
        (eye) =>
            sampleMean(placeShape(CIRCLE, eye, 1.2), getRimScore) +
            sampleMean(placeShape(CIRCLE, eye, -0.9), getLidScore) -
            0.4 * getBoundary(eye.x, eye.y),
    );
}

const measureIris = ({ getLightness }, eye) =>
    getQuantile(samplePoints(placeShape(CIRCLE, eye, -eye.radiusY / 2), getLightness), 0.6);

/**
 * Returns the frame of each eye, with `isClosed` and its `irisLightness`.
 * Both have one shape, and the one on the left is mirrored.
 */
export function measureEyes(patch, { eyePoints, eyeEvidence, hasBeard, isCat, isProfile, turn }) {
    const design = isCat ? CAT_EYE : DOG_EYE;
    const fits = listVisibleSides({ isProfile, turn }).map((side, index) => {
        const widthShare =
            isCat && isProfile ? 0.7 : Math.max(0.65, 1 - (side * turn > 0 ? 0.55 : 0.1) * Math.abs(turn));
        const expected = {
            ...design,
            ...eyePoints[index],
            radiusX: widthShare * design.radiusX,
            tilt: side * design.tilt,
        };
        return { ...fitEye(patch, expected), side, widthShare };
    });
    const averageFits = (getValue) => getMean(fits.map(getValue));
    const realRadiusX = averageFits((fit) => fit.radiusX / fit.widthShare);
    const aspect = averageFits((fit) => fit.radiusY) / realRadiusX;
    const radiusX = Math.max(design.minRadiusX, ENLARGEMENT * realRadiusX);
    const furLightness = averageFits((fit) => sampleMean(placeShape(CIRCLE, fit, fit.radiusY), patch.getLightness));
    const irisLightness = averageFits((fit) => measureIris(patch, fit));
    const isClosed =
        !hasBeard &&
        eyeEvidence < CLOSED_EYE.maxEvidence &&
        furLightness > Math.max(isCat ? 0 : CLOSED_EYE.minFurLightness, irisLightness - 0.1);
    return fits.map(({ x, y, side, widthShare }) => ({
        x,
        // A dark patch can pull one eye off the level of the other.
        y: (y + averageFits((fit) => fit.y)) / 2,
        radiusX: side * widthShare * radiusX,
        radiusY: clamp(aspect, ...design.aspectRange) * radiusX * widthShare ** 0.3,
        tilt: side * averageFits((fit) => fit.side * fit.tilt),
        isClosed,
        irisLightness,
    }));
}

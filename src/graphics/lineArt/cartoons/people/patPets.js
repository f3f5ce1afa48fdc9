// Whoever stands beside a dog or a cat rests a hand on its head.
import { getBounds } from '../../../drawing/curves';
import { listCoverPoints } from '../figure';
import { hasFreeHand, reachHeight, standWithGestures } from './reach';

/** Of an arm, in degrees from straight down. A steeper one would put the pet in front of the legs. */
const ARM_ANGLES = { min: 24, max: 84 };

function reachPet(plan, petFigure, side) {
    if (!(petFigure?.palms.length > 0 && hasFreeHand(plan, side))) {
        return null;
    }
    const gesture = reachHeight(plan.build, getBounds(listCoverPoints(petFigure)).bottom - petFigure.palms[0].y);
    const [angle] = gesture.angles;
    return angle > ARM_ANGLES.min && angle < ARM_ANGLES.max ? { ...gesture, hand: 'relaxed', wristAngle: 68 } : null;
}

/** Returns `plans` with the first patting the last of the pets' figures on the `left`, and the last the first on the `right`. */
export function patPets(plans, { left, right }) {
    return plans.map((plan, index) =>
        standWithGestures(plan, [
            index === 0 ? reachPet(plan, left[left.length - 1], 0) : null,
            index === plans.length - 1 ? reachPet(plan, right[0], 1) : null,
        ]),
    );
}

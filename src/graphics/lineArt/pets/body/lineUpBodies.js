import { getBounds } from '../../../drawing/curves';
import { mapRegion, movePoint } from '../../../drawing/shapes';
import { moveFaceSpace } from '../../featureKit/faceSpace';

/** Between two pets, in the units of headSpace.js. */
const GAP = 8;

function moveBody({ pet, space, region, ...body }, dx, dy) {
    const moveRegion = (contours) => mapRegion(contours, (point) => movePoint(point, dx, dy));
    return {
        ...body,
        space: moveFaceSpace(space, dx, dy),
        region: moveRegion(region),
        pet: {
            ...pet,
            space: moveFaceSpace(pet.space, dx, dy),
            contours: moveRegion(pet.contours),
            clearContours: moveRegion(pet.clearContours),
        },
    };
}

/** Returns redrawn `bodies` side by side on one line. Where they overlap, they would leave slivers between them. */
export function lineUpBodies(bodies) {
    const [first, ...others] = [...bodies].sort((left, right) => left.space.origin.x - right.space.origin.x);
    const row = [first];
    for (const body of others) {
        const [previous, own] = [row[row.length - 1], body].map(({ region }) => getBounds(region.flat()));
        row.push(moveBody(body, previous.right + GAP * body.space.scale - own.left, previous.bottom - own.bottom));
    }
    return row;
}

// A redrawn body is smaller than the real one, and lacks what it sat or leaned on. Whole people therefore stand upright,
// side by side on one line.
import { getMedian } from '../../../utilities/math/series';
import { getBounds } from '../../drawing/curves';
import { createFaceSpace } from '../featureKit/faceSpace';

/** In the units of a face space. People who touch overlap a little. */
const GAPS = { apart: 10, touching: -4 };
/** How much larger the face space of a person is than that of a pet beside them. */
const SCALE_BESIDE_PET = 1.15;
const DOWN = { x: 0, y: 1 };

/** Returns the x of each of `extents` in a row that starts at 0, and the `width` of that row. */
function measureRow(extents, people) {
    const offsets = [];
    let width = 0;
    extents.forEach(({ left, right }, index) => {
        const gap = index === 0 ? 0 : GAPS[people[index].isTouching[0] ? 'touching' : 'apart'];
        offsets.push(width + gap - left);
        width = offsets[index] + right;
    });
    return { offsets, width };
}

/** People who touch do so above the waist, however wide a skirt is. */
function measureExtent({ backdrop, hair, body, hat, build }, { isTouching }) {
    const points = [hair, body, hat].flatMap(({ cover }) => cover.flat());
    const whole = getBounds([...points, ...backdrop.cover.flat()]);
    const upper = getBounds(points.filter(({ y }) => y < build.torsoLength / 2));
    return {
        left: (isTouching[0] ? upper : whole).left,
        right: (isTouching[1] ? upper : whole).right,
        bottom: whole.bottom,
    };
}

/** Returns the space in which to place each of the `drawings` of `people`. They stand beside any redrawn pets. */
export function lineUpPeople(drawings, people, { pets: [pet], silhouette: petRegion }) {
    const extents = drawings.map((drawing, index) => measureExtent(drawing, people[index]));
    const { offsets, width } = measureRow(extents, people);
    const { origin } = drawings[0].bodySpace;
    const scale = pet
        ? SCALE_BESIDE_PET * pet.space.scale
        : getMedian(drawings.map(({ bodySpace }) => bodySpace.scale));

    function locateRowStart() {
        if (!pet) {
            return { x: origin.x - scale * offsets[0], y: origin.y + scale * extents[0].bottom };
        }
        const { left, right, bottom } = getBounds(petRegion.flat());
        return {
            x: origin.x > pet.space.origin.x ? right + scale * GAPS.apart : left - scale * (GAPS.apart + width),
            y: bottom,
        };
    }

    const { x, y } = locateRowStart();
    return extents.map(({ bottom }, index) =>
        createFaceSpace({ origin: { x: x + scale * offsets[index], y: y - scale * bottom }, down: DOWN, scale }),
    );
}

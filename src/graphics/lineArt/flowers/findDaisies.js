// The petals of a daisy or a sunflower are too alike to trace, but all their edges point at its disk. Lengths are in
// working pixels.
import { clamp } from '../../../utilities/clamp';
import { createRange, findBest } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { refineFit } from '../faces/measuring/refineFit';
import { createRays } from '../featureKit/rays';
import { compareMaterials } from '../materials';
import { sampleFibers } from '../strands/fibers';
import { isOnEdge, sampleBoundary, sampleColor } from '../workingPixels';

const RAYS = createRays(16);
/** The rings on which petals are looked for. */
const RING_RADII = [70, 120, 200];
const MIN_ALIGNMENT = 0.1;
const MIN_SCORE = 0.47;
/** The least score and size of any other flower, as a share of those of the clearest. */
const MIN_SHARE = 0.6;
const MAX_CANDIDATE_COUNT = 14;
/** In radii of the disk. */
const PETAL_REACHES = [1.9, 3.6];

/** Returns the mean of `rateRay(ray, point)` around a ring, most of which must lie in the picture. */
function rateRing({ size }, ring, rateRay) {
    let [sum, count] = [0, 0];
    for (const ray of RAYS) {
        const point = movePoint(ring, ring.radius * ray.x, ring.radius * ray.y);
        if (!isOnEdge(point, size)) {
            sum += rateRay(ray, point);
            count += 1;
        }
    }
    return sum / Math.max(count, 0.6 * RAYS.length);
}

/** Positive where the fibers on `ring` point at its center. */
const rateAlignment = (results, ring) =>
    rateRing(results, ring, (ray, point) => {
        const { x, y, coherence } = sampleFibers(results.textureMap, point);
        return Math.min(0.3, 2 * coherence) * (2 * (x * ray.x + y * ray.y) ** 2 - 1);
    });

const rateRim = (results, ring, tap = 7) =>
    rateRing(results, ring, ({ x, y }, point) => {
        const [inside, outside] = [-tap, tap].map((offset) =>
            sampleColor(results, movePoint(point, offset * x, offset * y)),
        );
        return (Math.min(1, compareMaterials(inside, outside)) + sampleBoundary(results, point)) / 2;
    });

function listCandidates(results) {
    const { width, height } = results.size;
    return RING_RADII.flatMap((radius) =>
        createRange(0, height, radius / 3).flatMap((y) =>
            createRange(0, width, radius / 3).map((x) => ({ x, y, radius })),
        ),
    )
        .map((ring) => ({
            ...ring,
            score:
                rateAlignment(results, ring) +
                rateRim(results, { ...ring, radius: 0.7 * ring.radius }, 0.3 * ring.radius) / 3,
        }))
        .filter(({ score }) => score > MIN_ALIGNMENT)
        .sort((first, second) => second.score - first.score)
        .filter((ring, _, rings) => rings.find((other) => getDistance(ring, other) < RING_RADII[0]) === ring)
        .slice(0, MAX_CANDIDATE_COUNT);
}

function fitDaisy(results, { x, y, radius }) {
    const rateDisk = (ring) => rateRim(results, ring) + rateAlignment(results, { ...ring, radius: 1.5 * ring.radius });
    const shifts = createRange(-radius / 4, radius / 4, radius / 8);
    const disks = createRange(0.3 * radius, 0.9 * radius, radius / 10).flatMap((diskRadius) =>
        shifts.flatMap((dy) => shifts.map((dx) => ({ x: x + dx, y: y + dy, radius: diskRadius }))),
    );
    const { item: disk, score } = refineFit(
        findBest(disks, (ring) => rateRim(results, ring)).item,
        { x: 4, y: 4, radius: 4 },
        rateDisk,
    );
    const reach = createRange(PETAL_REACHES[0], PETAL_REACHES[1], 0.1).find(
        (share) => rateAlignment(results, { ...disk, radius: share * disk.radius }) < MIN_ALIGNMENT / 4,
    );
    return { ...disk, score, reach: clamp(reach ?? Infinity, ...PETAL_REACHES) };
}

/** Returns each flower's disk, `{ x, y, radius }`, with the `reach` of its petals. The clearest is first. */
export function findDaisies(results) {
    const daisies = listCandidates(results)
        .map((ring) => fitDaisy(results, ring))
        .sort((first, second) => second.score - first.score);
    // Only a flower that is partly hidden can have short petals.
    const best = daisies.find(({ score, reach }) => score > MIN_SCORE && reach > 2.2);
    return daisies
        .filter(({ score, radius }) => best && score > MIN_SHARE * best.score && radius > MIN_SHARE * best.radius)
        .filter(
            (disk, _, disks) =>
                disks.find((other) => getDistance(disk, other) < 1.2 * (disk.radius + other.radius)) === disk,
        )
        .map((daisy) => ({ ...daisy, reach: Math.max(daisy.reach, 0.85 * best.reach) }));
}

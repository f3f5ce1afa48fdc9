import { createRange } from '../../../utilities/math/series';
import { createEllipse, movePoint } from '../../drawing/shapes';
import { closeCurve, createLayer } from '../layers';

/** Blossoms cycle through these. A `radius` is a share of their spacing. */
const KINDS = [
    { petalCount: 5, radius: 0.72 },
    { petalCount: 8, radius: 0.8 },
    { petalCount: 6, radius: 0.66 },
    { petalCount: 7, radius: 0.74 },
];
/** As shares of a blossom's radius: its center, and how far out its petals part. */
const RADII = { center: 0.27, notch: 0.66 };
const PETAL_SHARES = [0, 0.06, 0.18, 0.34, 0.5, 0.66, 0.82, 0.94];

function createBlossom(center, index, spacing) {
    const { petalCount, radius: radiusShare } = KINDS[index % KINDS.length];
    const radius = radiusShare * spacing;

    function getPoint(petalPosition, share) {
        const angle = index + (2 * Math.PI * petalPosition) / petalCount;
        return movePoint(center, share * radius * Math.cos(angle), share * radius * Math.sin(angle));
    }

    const petals = createRange(0, petalCount - 1);
    const contour = petals.flatMap((petal) =>
        PETAL_SHARES.map((share) =>
            getPoint(petal + share, RADII.notch + 2 * (1 - RADII.notch) * Math.sqrt(share * (1 - share))),
        ),
    );
    const disk = closeCurve(createEllipse(center, RADII.center * radius, RADII.center * radius, 14));
    return { ...createLayer(contour, { outlineKind: 'seam', seams: [disk] }), radius };
}

/** Returns the Layers of the blossoms at `centers`, from back to front. */
export const drawBouquet = (centers, spacing) =>
    centers
        .map((center, index) => createBlossom(center, index, spacing))
        .sort((first, second) => second.radius - first.radius);

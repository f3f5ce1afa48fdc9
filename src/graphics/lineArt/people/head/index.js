import { intersectContours } from '../../../drawing/clipping';
import { getDistance } from '../../../drawing/curves';
import { createEllipse, createShape, positionShape } from '../../../drawing/shapes';
import { stackLayers } from '../../../drawing/stackLayers';
import { createLayer, mirrorCurve, NO_LAYER } from '../../anatomy/layers';
import { createReaders } from '../measuring/photoReaders';
import { outlineHair } from './hair';
import { drawBridalVeil, drawHat } from './hats';
import { drawHeadband } from './headband';

/** Where hair shows on the right side, from the middle of the lower edge of a hat. */
// prettier-ignore
const BELOW_HAT = createShape([[0, -8], [50, 0], [60, 30], [85, 70], [95, 300]]);
const NO_HAT = { back: NO_LAYER, front: NO_LAYER };

function createHeadReaders(space, results) {
    const readers = createReaders(space, results);
    const measureReach = (point, { origin, scale }) => getDistance(space.toPicture(point), origin) / scale;
    const isOwn = (point) =>
        results.portraits.every((other) => measureReach(point, other.space) >= measureReach(point, space));
    return { ...readers, isHair: (point) => readers.isHair(point) && isOwn(point) };
}

/**
 * Returns the Layers of a person's head in face space: the `hair` lies behind the body, and the `hat` in front of the
 * face. The `hairRegion` is where strands may be drawn, and its `locks` fall in front of the shoulders.
 */
export function drawHead({ portrait, outfit, isSharp }, results) {
    const { hair, skullX, outlines, space, photoSpace } = portrait;
    // Long hair can fall on the far side of a turned head, which its `photoSpace` does not show.
    const readers = {
        ...createHeadReaders(photoSpace, results),
        isUnturnedHair: createHeadReaders(space, results).isHair,
    };
    const hat = outfit.hat ? drawHat(outfit.hat, portrait) : NO_HAT;
    const { cap, region = [], locks = [], tufts = [] } = hair ? outlineHair(portrait, isSharp, readers) : {};
    const hairRegion =
        hat === NO_HAT
            ? region
            : intersectContours(region, [positionShape(mirrorCurve(BELOW_HAT), { x: skullX, y: outfit.hat.edgeY }, 1)]);
    // The outline of a bald head that is turned or bowed lacks its skull.
    const skull = hair || outlines[0].isClosed ? [] : [createEllipse({ x: skullX, y: -26 }, 50, 56, 48)];
    const back = stackLayers([
        hat.back,
        ...(outfit.hasBridalVeil ? [drawBridalVeil(portrait)] : []),
        ...(hat === NO_HAT ? tufts : []),
        ...hairRegion.map((points) => createLayer(points)),
        ...skull.map((points) => createLayer(points, { outlines: [] })),
    ]);
    return {
        hair: back,
        hat: hair && !outfit.hat ? drawHeadband(cap, portrait, readers) : hat.front,
        hairRegion,
        locks,
    };
}

import { trimShoulders } from '../../../src/graphics/composition/trimBust';

const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));

/** A head from x = 300 to 700 on a body of the given right and left outline, in bounds of 1000 x 1000. */
function createBust(bodyOutline) {
    return {
        bounds: { left: 0, top: 0, right: 1000, bottom: 1000 },
        cutEdges: { left: false, top: false, right: false, bottom: true },
        faceBounds: [{ left: 350, top: 150, right: 650, bottom: 500 }],
        silhouette: [toPoints([[300, 500], [300, 0], [700, 0], [700, 500], ...bodyOutline])],
    };
}

test('trims shoulders that leave the photo to the page’s proportions', () => {
    const bust = createBust([
        [1000, 1000],
        [0, 1000],
    ]);

    expect(trimShoulders(bust, 0.8).bounds).toMatchObject({ left: 100, right: 900 });
});

test('keeps a hand that ends inside the photo', () => {
    const bust = createBust([
        [1000, 700],
        [750, 1000],
        [0, 1000],
    ]);

    expect(trimShoulders(bust, 0.8).bounds).toMatchObject({ left: 200, right: 1000 });
});

test('keeps the arms of somebody who shows down to the waist', () => {
    const bust = createBust([
        [1000, 1000],
        [0, 1000],
    ]);
    const faceBounds = [{ left: 400, top: 100, right: 600, bottom: 300 }];

    expect(trimShoulders({ ...bust, faceBounds }, 0.8).bounds).toMatchObject({ left: 0, right: 1000 });
});

test('keeps arms that are spread beside the body', () => {
    // prettier-ignore
    const bust = createBust([
        [1000, 1000], [880, 1000], [700, 750], [700, 1000], [300, 1000], [300, 750], [120, 1000], [0, 1000],
    ]);

    expect(trimShoulders(bust, 0.8).bounds).toMatchObject({ left: 0, right: 1000 });
});

test('leaves a margin beside the head', () => {
    const bust = createBust([
        [1000, 700],
        [750, 1000],
        [0, 1000],
    ]);

    expect(trimShoulders(bust, 0.3).bounds.left).toBe(250);
});

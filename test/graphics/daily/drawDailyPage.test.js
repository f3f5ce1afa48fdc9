import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { measureRegions } from '../../../scripts/daily/measureRegions.mjs';
import { drawDailyPage } from '../../../src/graphics/daily/drawDailyPage';
import { createLineLayer } from '../../../src/graphics/painting/lineLayer';
import { addDays } from '../../../src/utilities/localDate';
import { lineArtSchema } from '../../../src/utilities/pages/lineArtSchema';

/** A circle that is 1.5 mm across on A4. */
const MIN_REGION_RADIUS = 3;

const dateArbitrary = fc.noBias(fc.nat(3650)).map((dayCount) => addDays('2027-01-01', dayCount));
const checkDates = (numRuns, checkDate) =>
    fc.assert(fc.property(dateArbitrary, checkDate), { seed: 17, numRuns, endOnFailure: true });

describe.each(['simple', 'intricate'])('each %s page', (level) => {
    test('has no region that is too small to color', () => {
        checkDates(8, (date) => {
            const regions = measureRegions(skia, drawDailyPage(date, level));

            expect(regions.filter(({ radius }) => radius < MIN_REGION_RADIUS)).toEqual([]);
        });
    });

    test('holds a fill in every region, apart from the others and from the margin', () => {
        checkDates(3, (date) => {
            const lineArt = drawDailyPage(date, level);
            const lineLayer = createLineLayer(skia, { lineArt });
            const scale = lineLayer.bounds.width / lineArt.width;
            const tappedPoints = [{ x: 1, y: 1 }, ...measureRegions(skia, lineArt)];

            const filledRegions = tappedPoints.map(
                ({ x, y }) => lineLayer.findRegion({ x: x * scale, y: y * scale }).region,
            );

            lineLayer.dispose();
            expect(tappedPoints.length).toBeGreaterThan(30);
            expect(new Set(filledRegions).size).toBe(tappedPoints.length);
        });
    });

    test('can be restored from a backup', () => {
        checkDates(12, (date) => {
            expect(lineArtSchema.safeParse(drawDailyPage(date, level)).error).toBeUndefined();
        });
    });

    test('is new on each of 75 days, although themes return after 60', () => {
        const pages = Array.from({ length: 75 }, (_, index) =>
            JSON.stringify(drawDailyPage(addDays('2027-01-01', index), level)),
        );

        expect(new Set(pages).size).toBe(75);
    });
});

test('a page does not depend on the pages drawn before it', () => {
    const firstPage = drawDailyPage('2027-03-10', 'intricate');

    drawDailyPage('2027-03-13', 'intricate');

    expect(drawDailyPage('2027-03-10', 'intricate')).toEqual(firstPage);
});

test('the intricate page has more regions than the simple one', () => {
    checkDates(3, (date) => {
        const countRegions = (level) => measureRegions(skia, drawDailyPage(date, level)).length;

        expect(countRegions('intricate')).toBeGreaterThan(countRegions('simple'));
    });
});

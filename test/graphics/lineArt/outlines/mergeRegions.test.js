import { drawPhoto, formatDisc, runStagesUntil } from '../../../support/lineArtSteps';
import { checkRandomScenes } from '../../../support/randomScenes';

function countLooseEnds(merges) {
    const ends = merges.flatMap((merge) => merge.arcs).flatMap(({ corners }) => [corners[0], corners.at(-1)]);
    const isInside = (corner) => corner % 121 > 0 && corner % 121 < 120 && corner > 121 && corner < 121 * 90;
    return ends.filter((corner) => isInside(corner) && ends.indexOf(corner) === ends.lastIndexOf(corner)).length;
}

function getDiscLevel(background, color) {
    return runStagesUntil('merges', drawPhoto(background, [{ path: formatDisc(60, 45, 22), color, blur: 2 }])).merges[0]
        .level;
}

test('leaves no loose end at any cut of the hierarchy', () => {
    checkRandomScenes(({ merges }) => {
        const looseEndCounts = merges.map((_, index) => countLooseEnds(merges.slice(0, index + 1)));

        expect(new Set(looseEndCounts)).toEqual(new Set([0]));
    });
});

test('returns the merges in order of falling level', () => {
    checkRandomScenes(({ merges }) => {
        const levels = merges.map((merge) => merge.level);

        expect(levels).toEqual([...levels].sort((first, second) => second - first));
    });
});

test('ranks an object of another hue above a shadow of the same lightness', () => {
    expect(getDiscLevel('#D09060', '#508050')).toBeGreaterThan(1.5 * getDiscLevel('#D09060', '#906040'));
});

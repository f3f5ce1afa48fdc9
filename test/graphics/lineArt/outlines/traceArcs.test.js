import { OUTSIDE } from '../../../../src/graphics/lineArt/outlines/traceArcs';
import { checkRandomScenes } from '../../../support/randomScenes';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test('traces each boundary step exactly once', () => {
    checkRandomScenes(({ arcs, cornerMap }) => {
        const codes = [...cornerMap.data.filter((_, offset) => offset % 4 === 2)];
        const expectedStepCount = sumValues(codes.map((code) => (code & 1) + ((code >> 1) & 1)));

        expect(sumValues(arcs.map((arc) => arc.corners.length - 1))).toBe(expectedStepCount);
    });
});

test('gives the basins positive areas that add up to the picture', () => {
    checkRandomScenes(({ arcs }) => {
        const areasByBasin = new Map();
        arcs.forEach(({ leftBasin, rightBasin, signedArea }) => {
            areasByBasin.set(leftBasin, (areasByBasin.get(leftBasin) ?? 0) - signedArea);
            areasByBasin.set(rightBasin, (areasByBasin.get(rightBasin) ?? 0) + signedArea);
        });
        areasByBasin.delete(OUTSIDE);

        expect(Math.min(...areasByBasin.values())).toBeGreaterThan(0);
        expect(sumValues([...areasByBasin.values()])).toBe(120 * 90);
    });
});

import { needsClearSubjectHint } from '../../../../src/utilities/create/clearSubject';
import { drawPhoto, formatDisc, runStagesUntil } from '../../../support/lineArtSteps';

const STRIPES = Array.from({ length: 30 }, (_, index) => `M${4 * index} 0v90`).join('');

test.each([
    ['a blank wall', [], true],
    ['a clear subject', [{ path: formatDisc(60, 45, 25), color: 'navy' }], false],
    ['a busy pattern', [{ path: STRIPES, color: 'navy', strokeWidth: 2 }], true],
])('decides the clear-subject hint for %s', (_, shapes, expectedHint) => {
    const { edgeRatio } = runStagesUntil('edgeRatio', drawPhoto('beige', shapes));

    expect(needsClearSubjectHint(edgeRatio)).toBe(expectedHint);
});

import * as fc from 'fast-check';
import { createGateCode, spellGateCode } from '../../../src/utilities/child/gateCode';
import { createRandom } from '../../../src/utilities/createRandom';

const codeArbitrary = fc.nat().map((seed) => createGateCode(createRandom(seed)));
const assertForAllCodes = (predicate) => fc.assert(fc.property(codeArbitrary, predicate), { seed: 1 });

test('a code has four distinct digits', () => {
    assertForAllCodes((code) => {
        expect(new Set(code).size).toBe(4);
    });
});

test('no two neighbors in a code count up or down', () => {
    assertForAllCodes((code) => {
        expect(code.slice(1).map((digit, index) => Math.abs(digit - code[index]))).not.toContain(1);
    });
});

test('a code is spelled without numerals', () => {
    expect(spellGateCode([7, 2, 9, 4])).toBe('seven, two, nine, four');
});

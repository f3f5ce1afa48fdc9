import * as fc from 'fast-check';
import { getPremiumEndMs, isPremiumAt } from '../../../src/utilities/account/entitlement';

const ENTITLEMENT = { isPremium: true, checkedAt: '2027-03-01T12:00:00.000Z', expiresAt: '2028-03-01T12:00:00.000Z' };

test.each([
    ['at checkedAt', '2027-03-01T12:00:00.000Z', true],
    ['just under 7 days after checkedAt', '2027-03-08T11:59:59.999Z', true],
    ['7 days after checkedAt', '2027-03-08T12:00:00.000Z', false],
    ['before checkedAt', '2027-03-01T11:59:59.999Z', false],
])('isPremiumAt %s (%s) is %s', (description, now, expected) => {
    expect(isPremiumAt(ENTITLEMENT, Date.parse(now))).toBe(expected);
});

test('premium ends at expiresAt when that is within the 7 days', () => {
    const entitlement = { ...ENTITLEMENT, expiresAt: '2027-03-03T00:00:00.000Z' };

    expect(getPremiumEndMs(entitlement)).toBe(Date.parse('2027-03-03T00:00:00.000Z'));
});

test('premium without expiresAt ends after 7 days', () => {
    expect(getPremiumEndMs({ ...ENTITLEMENT, expiresAt: null })).toBe(Date.parse('2027-03-08T12:00:00.000Z'));
});

test.each([null, { ...ENTITLEMENT, isPremium: false }])('%j grants premium at no time', (entitlement) => {
    fc.assert(
        fc.property(fc.maxSafeInteger(), (nowMs) => {
            expect(isPremiumAt(entitlement, nowMs)).toBe(false);
        }),
        { seed: 1 },
    );
});

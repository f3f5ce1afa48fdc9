import * as fc from 'fast-check';
import { getPremiumEndMs, isPremiumAt } from '../../../src/utilities/account/entitlement';

const ENTITLEMENT = {
    isPremium: true,
    willRenew: true,
    checkedAt: '2027-03-01T12:00:00.000Z',
    expiresAt: '2028-03-01T12:00:00.000Z',
};

test.each([
    ['at checkedAt', '2027-03-01T12:00:00.000Z', true],
    ['just under 7 days after checkedAt', '2027-03-08T11:59:59.999Z', true],
    ['7 days after checkedAt', '2027-03-08T12:00:00.000Z', false],
    ['a day before checkedAt', '2027-02-28T12:00:00.000Z', true],
    ['over a day before checkedAt', '2027-02-28T11:59:59.999Z', false],
])('isPremiumAt %s (%s) is %s', (description, now, expected) => {
    expect(isPremiumAt(ENTITLEMENT, Date.parse(now))).toBe(expected);
});

test.each([
    ['after 7 days across a renewal', { expiresAt: '2027-03-03T00:00:00Z' }, '2027-03-08T12:00:00Z'],
    ['at expiresAt without a renewal', { expiresAt: '2027-03-03T00:00:00Z', willRenew: false }, '2027-03-03T00:00:00Z'],
    ['after 7 days without expiresAt', { expiresAt: null, willRenew: false }, '2027-03-08T12:00:00Z'],
])('premium ends %s', (description, overrides, expectedEnd) => {
    expect(getPremiumEndMs({ ...ENTITLEMENT, ...overrides })).toBe(Date.parse(expectedEnd));
});

test.each([null, { ...ENTITLEMENT, isPremium: false }])('%j grants premium at no time', (entitlement) => {
    fc.assert(
        fc.property(fc.maxSafeInteger(), (nowMs) => {
            expect(isPremiumAt(entitlement, nowMs)).toBe(false);
        }),
        { seed: 1 },
    );
});

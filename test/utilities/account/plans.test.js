import { formatMonthlyEquivalent, getSavingsPercent } from '../../../src/utilities/account/plans';

const MONTHLY_PLAN = { period: 'P1M', price: 5 };

test('compares a yearly price with twelve monthly payments', () => {
    const yearlyPlan = { period: 'P1Y', price: 45 };

    expect(getSavingsPercent(yearlyPlan, [yearlyPlan, MONTHLY_PLAN])).toBe(25);
});

test('gives no savings to a yearly plan that costs more than twelve monthly payments', () => {
    const yearlyPlan = { period: 'P1Y', price: 70 };

    expect(getSavingsPercent(yearlyPlan, [yearlyPlan, MONTHLY_PLAN])).toBe(0);
});

test.each([
    [29.99, 'USD', 'en-US', '$2.50'],
    [34.99, 'EUR', 'de-DE', '2,92\u00a0€'],
    [4400, 'JPY', 'en-US', '¥367'],
])('formats a twelfth of %d %s for %s as %s', (price, currencyCode, locale, expectedText) => {
    expect(formatMonthlyEquivalent({ period: 'P1Y', price, currencyCode }, locale)).toBe(expectedText);
});

test('gives a monthly plan no monthly equivalent', () => {
    expect(formatMonthlyEquivalent(MONTHLY_PLAN)).toBeNull();
});

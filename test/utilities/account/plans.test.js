import { getSavingsPercent } from '../../../src/utilities/account/plans';

const MONTHLY_PLAN = { period: 'P1M', price: 5 };

test('compares a yearly price with twelve monthly payments', () => {
    const yearlyPlan = { period: 'P1Y', price: 45 };

    expect(getSavingsPercent(yearlyPlan, [yearlyPlan, MONTHLY_PLAN])).toBe(25);
});

test('gives no savings to a yearly plan that costs more than twelve monthly payments', () => {
    const yearlyPlan = { period: 'P1Y', price: 70 };

    expect(getSavingsPercent(yearlyPlan, [yearlyPlan, MONTHLY_PLAN])).toBe(0);
});

/** The store product ids, in display order. */
export const PLAN_IDS = ['linnet_premium_yearly', 'linnet_premium_monthly'];

/** Keyed by the ISO 8601 period that the stores report. */
export const PLAN_PERIODS = {
    P1Y: { title: 'Yearly', unit: 'year', monthCount: 12 },
    P1M: { title: 'Monthly', unit: 'month', monthCount: 1 },
};

function getMonthlyPrice({ price, period }) {
    return price / PLAN_PERIODS[period].monthCount;
}

/** Returns the price per month in the store's currency, or null for a plan that is billed monthly. */
export function formatMonthlyEquivalent(plan, locale) {
    if (PLAN_PERIODS[plan.period].monthCount === 1) {
        return null;
    }
    const options = { style: 'currency', currency: plan.currencyCode, currencyDisplay: 'narrowSymbol' };
    return new Intl.NumberFormat(locale, options).format(getMonthlyPrice(plan));
}

/** Returns how much less `plan` costs per month than the most expensive of `plans`, in whole percent. */
export function getSavingsPercent(plan, plans) {
    const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
    return Math.round((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}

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

/** Returns how much less `plan` costs per month than the most expensive of `plans`, in whole percent. */
export function getSavingsPercent(plan, plans) {
    const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
    return Math.round((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}

import { z } from 'zod';

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 7 * DAY_MS;
const CLOCK_TOLERANCE_MS = DAY_MS;

export const entitlementSchema = z.object({
    isPremium: z.boolean(),
    expiresAt: z.iso.datetime().nullable(),
    willRenew: z.boolean(),
    suspension: z.object({ store: z.enum(['apple', 'google']), reason: z.enum(['on-hold', 'paused']) }).nullable(),
    checkedAt: z.iso.datetime(),
});

/** Returns the epoch time at which the subscription of a premium entitlement is known to end, or Infinity. */
export function getSubscriptionEndMs({ willRenew, expiresAt }) {
    return willRenew || expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Returns the epoch time at which a cached premium entitlement stops granting premium. */
export function getPremiumEndMs(entitlement) {
    return Math.min(Date.parse(entitlement.checkedAt) + CACHE_LIFETIME_MS, getSubscriptionEndMs(entitlement));
}

/** A clock that was set back by more than CLOCK_TOLERANCE_MS invalidates the cache. */
export function isPremiumAt(entitlement, nowMs) {
    if (!entitlement?.isPremium) {
        return false;
    }
    return nowMs >= Date.parse(entitlement.checkedAt) - CLOCK_TOLERANCE_MS && nowMs < getPremiumEndMs(entitlement);
}

import { z } from 'zod';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
    isPremium: z.boolean(),
    expiresAt: z.iso.datetime().nullable(),
    checkedAt: z.iso.datetime(),
});

/** Returns the epoch time at which a cached entitlement stops granting premium, or 0 if it grants none. */
export function getPremiumEndMs(entitlement) {
    if (!entitlement?.isPremium) {
        return 0;
    }
    const cacheEndMs = Date.parse(entitlement.checkedAt) + CACHE_LIFETIME_MS;
    return entitlement.expiresAt === null ? cacheEndMs : Math.min(cacheEndMs, Date.parse(entitlement.expiresAt));
}

/** A `checkedAt` after `nowMs` means that the clock was set back, which invalidates the cache. */
export function isPremiumAt(entitlement, nowMs) {
    return entitlement !== null && Date.parse(entitlement.checkedAt) <= nowMs && nowMs < getPremiumEndMs(entitlement);
}

import { ApiError } from '../apiError.js';

/** A fixed-window rate limiter shared by all function instances. */
export function createRateLimiter({ rateLimitRepository }) {
    return {
        /** Counts one request by `subject` (a uid or an address), or throws 429 if it made `limit` within `windowMs`. */
        async consumeRequest({ name, limit, windowMs }, subject) {
            const isAllowed = await rateLimitRepository.incrementCount(`${name}:${subject}`, { limit, windowMs });
            if (!isAllowed) {
                throw new ApiError(429, 'rate-limited', `${name} allows ${limit} requests per ${windowMs / 1000} s`);
            }
        },
    };
}

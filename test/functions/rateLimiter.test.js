import { randomUUID } from 'node:crypto';
import { hashText } from '../../functions/hash';
import { createRateLimitRepository } from '../../functions/repository/rateLimitRepository';
import { createRateLimiter } from '../../functions/service/rateLimiter';
import { firestore } from '../support/admin';

const RATE_LIMIT = { name: 'test', limit: 1, windowMs: 3_600_000 };
const rateLimiter = createRateLimiter({ rateLimitRepository: createRateLimitRepository(firestore) });

describe('after a subject has reached the limit', () => {
    let subject;

    beforeEach(async () => {
        subject = randomUUID();
        await rateLimiter.consumeRequest(RATE_LIMIT, subject);
    });

    test('refuses its next request', async () => {
        await expect(rateLimiter.consumeRequest(RATE_LIMIT, subject)).rejects.toMatchObject({ status: 429 });
    });

    test('allows another subject', async () => {
        await expect(rateLimiter.consumeRequest(RATE_LIMIT, randomUUID())).resolves.toBeUndefined();
    });

    test('allows it under another limit', async () => {
        await expect(rateLimiter.consumeRequest({ ...RATE_LIMIT, name: 'other' }, subject)).resolves.toBeUndefined();
    });

    test('allows it when the window has ended', async () => {
        await firestore.doc(`rateLimits/${hashText(`test:${subject}`)}`).update({ expiresAt: new Date(0) });

        await expect(rateLimiter.consumeRequest(RATE_LIMIT, subject)).resolves.toBeUndefined();
    });
});

test('allows one of two simultaneous requests when the limit is 1', async () => {
    const subject = randomUUID();

    const results = await Promise.allSettled([
        rateLimiter.consumeRequest(RATE_LIMIT, subject),
        rateLimiter.consumeRequest(RATE_LIMIT, subject),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

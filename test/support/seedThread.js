import { randomUUID } from 'node:crypto';
import { createSupportRepository } from '../../functions/repository/supportRepository';
import { createSupportService } from '../../functions/service/supportService';
import { firestore } from './admin';

const supportService = createSupportService({
    supportRepository: createSupportRepository(firestore),
    rateLimiter: { consumeRequest: async () => {} },
});

/** Stores "Message 1" to "Message `messageCount`" from `user`, without the rate limit. */
export async function seedThread(user, messageCount) {
    for (let sequence = 1; sequence <= messageCount; sequence += 1) {
        await supportService.postMessage(user, { id: randomUUID(), body: `Message ${sequence}` });
    }
}

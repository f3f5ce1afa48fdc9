// The inbox includes every user's thread, so each test has its own project in the Firestore emulator.
import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createRateLimitRepository } from '../../../functions/repository/rateLimitRepository';
import { createSupportRepository } from '../../../functions/repository/supportRepository';
import { createRateLimiter } from '../../../functions/service/rateLimiter';
import { createSupportService } from '../../../functions/service/supportService';
import '../../support/admin';

let firestore;
let supportService;

beforeEach(() => {
    const projectId = `demo-${randomUUID().slice(0, 13)}`;
    firestore = getFirestore(initializeApp({ projectId }, projectId));
    supportService = createSupportService({
        supportRepository: createSupportRepository(firestore),
        rateLimiter: createRateLimiter({ rateLimitRepository: createRateLimitRepository(firestore) }),
    });
});

const postMessage = (uid, id = randomUUID()) => supportService.postMessage({ uid }, { id, body: 'Hello' });
const postReply = (userId, lastSeenSequence) =>
    supportService.postReply('agent', { userId, id: randomUUID(), body: 'Hi', lastSeenSequence });
const resolveThread = (userId, lastSeenSequence) => supportService.resolveThread({ userId, lastSeenSequence });
const getFirstThread = async () => (await supportService.listThreads()).threads[0];

async function listInboxUserIds() {
    const { threads } = await supportService.listThreads();
    return threads.map(({ userId }) => userId);
}

describe('inbox', () => {
    test('lists an unanswered thread before answered ones', async () => {
        await postMessage('earlier');
        await postReply('earlier');
        await postMessage('waiting');
        await postMessage('later');
        await postReply('later');

        expect(await listInboxUserIds()).toEqual(['waiting', 'later', 'earlier']);
    });

    test('keeps the position of a waiting user who writes again', async () => {
        await postMessage('first');
        await postMessage('second');
        await postMessage('first');

        expect(await listInboxUserIds()).toEqual(['first', 'second']);
    });

    test('marks a thread unanswered when the user writes after a reply', async () => {
        await postMessage('user');
        await postReply('user');

        const { createdAt } = await postMessage('user');

        const { threads } = await supportService.listThreads();
        expect(threads).toMatchObject([{ waitingSince: createdAt }]);
    });

    test('continues after 30 threads from nextCursor', async () => {
        await Promise.all(Array.from({ length: 30 }, (_, index) => postMessage(`user-${index}`)));
        await postMessage('user-last');
        const { nextCursor } = await supportService.listThreads();

        const secondPage = await supportService.listThreads(nextCursor);

        expect(secondPage).toMatchObject({ threads: [{ userId: 'user-last' }], nextCursor: null });
    });
});

describe('a thread with two questions', () => {
    let waitingSince;

    beforeEach(async () => {
        waitingSince = (await postMessage('user')).createdAt;
        await postMessage('user');
    });

    test('is answered by a reply to both', async () => {
        await postReply('user', 2);

        expect(await getFirstThread()).toMatchObject({ waitingSince: null, preview: 'Hi' });
    });

    test('keeps waiting after a reply to the first', async () => {
        await postReply('user', 1);

        expect(await getFirstThread()).toMatchObject({ waitingSince, preview: 'Hello' });
    });

    test('keeps waiting after a reply to the first when version 1.0.0 stored it', async () => {
        await firestore.doc('users/user/supportThreads/main').update({ lastUserSequence: FieldValue.delete() });

        await postReply('user', 1);

        expect(await getFirstThread()).toMatchObject({ waitingSince });
    });

    test("is answered by a reply to both that follows another agent's unseen reply", async () => {
        await postReply('user', 1);

        await postReply('user', 2);

        expect(await getFirstThread()).toMatchObject({ waitingSince: null });
    });

    test('is resolved without a reply', async () => {
        await resolveThread('user', 2);

        expect(await getFirstThread()).toMatchObject({ waitingSince: null, messageCount: 2 });
    });

    test('is not resolved by an agent who saw only the first', async () => {
        await expect(resolveThread('user', 1)).rejects.toMatchObject({ status: 409, code: 'unseen-message' });
    });
});

test('gives a simultaneous message and reply consecutive sequence numbers', async () => {
    await postMessage('user');

    const messages = await Promise.all([postMessage('user'), postReply('user')]);

    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([2, 3]);
});

describe('after 20 messages in one minute', () => {
    beforeEach(async () => {
        // Freezes the rate limiter's window, whatever the speed of the machine.
        jest.spyOn(Date, 'now').mockReturnValue(Date.now());
        for (let index = 0; index < 20; index += 1) {
            await postMessage('user', `message-${index}`);
        }
    });

    afterEach(() => jest.restoreAllMocks());

    test('refuses a new message with 429', async () => {
        await expect(postMessage('user')).rejects.toMatchObject({ status: 429, code: 'rate-limited' });
    });

    test('still confirms a message that is already stored', async () => {
        expect(await postMessage('user', 'message-19')).toMatchObject({ sequence: 20 });
    });

    test('accepts a message from another user', async () => {
        expect(await postMessage('other-user')).toMatchObject({ sequence: 1 });
    });
});

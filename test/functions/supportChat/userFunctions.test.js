import { randomUUID } from 'node:crypto';
import { firestore } from '../../support/admin';
import { callFunction, createUser } from '../../support/backend';
import { seedThread } from '../../support/seedThread';
import {
    createAgent,
    createUserWithMessage,
    listMessageBodies,
    postMessage,
    postReply,
} from '../../support/supportRequests';

describe('postSupportMessage', () => {
    test('stores a trimmed message for a user without premium', async () => {
        const user = await createUser();
        const id = randomUUID();

        const { data } = await postMessage(user, '  Hello\nthere ', id);

        expect(data.message).toEqual({
            id,
            sequence: 1,
            userId: user.uid,
            fromAgent: false,
            body: 'Hello\nthere',
            createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
        });
    });

    test('returns the stored message when the id is posted again', async () => {
        const user = await createUser();
        const { data } = await postMessage(user, 'Hello');

        const retry = await postMessage(user, 'Hello', data.message.id.toUpperCase());

        expect(retry.data).toEqual(data);
    });

    test('stores one message for simultaneous posts of one id', async () => {
        const user = await createUser();
        const id = randomUUID();

        await Promise.all([postMessage(user, 'Hello', id), postMessage(user, 'Hello', id)]);

        expect(await listMessageBodies(user)).toEqual(['Hello']);
    });

    test('ignores userId and fromAgent in the body', async () => {
        const [user, otherUser] = await Promise.all([createUser(), createUser()]);
        const body = { id: randomUUID(), body: 'Hello', userId: otherUser.uid, fromAgent: true };

        const { data } = await callFunction('postSupportMessage', body, user);

        expect(data.message).toMatchObject({ userId: user.uid, fromAgent: false });
    });

    test("neither returns nor replaces another user's message with the same id", async () => {
        const [user, otherUser] = await Promise.all([createUser(), createUser()]);
        const id = randomUUID();
        await postMessage(otherUser, 'Private', id);

        const { data } = await postMessage(user, 'Hello', id);

        expect(data.message.body).toBe('Hello');
        expect(await listMessageBodies(otherUser)).toEqual(['Private']);
    });

    test.each([
        ['2,000 letters', 'a'.repeat(2000), 200],
        ['2,000 emoji', '🎨'.repeat(2000), 200],
        ['2,001 letters', 'a'.repeat(2001), 400],
        ['only whitespace', ' \n ', 400],
        ['only a zero-width space', '\u200B', 400],
        ['only invisible characters', '\u2060 \u3164\u0000\uFE0F\u2800', 400],
        ['a number', 5, 400],
    ])('validates a body of %s', async (_, body, expectedStatus) => {
        const { status } = await postMessage(await createUser(), body);

        expect(status).toBe(expectedStatus);
    });

    test.each([
        ['replaces a lone surrogate', 'Hi \uD83C', 'Hi \uFFFD'],
        ['keeps the joiner inside an emoji', '👩\u200D🎨', '👩\u200D🎨'],
    ])('%s', async (_, body, expectedBody) => {
        expect(await listMessageBodies(await createUserWithMessage(body))).toEqual([expectedBody]);
    });

    test('returns 400 for an id that is not a UUID', async () => {
        const { status } = await postMessage(await createUser(), 'Hello', 'first/second');

        expect(status).toBe(400);
    });
});

describe('listSupportMessages', () => {
    let user;

    beforeAll(async () => {
        user = await createUser();
        await seedThread(user, 35);
    });

    test.each([
        { cursor: {}, first: 6, last: 35 },
        { cursor: { before: 6 }, first: 1, last: 5 },
        { cursor: { after: 33 }, first: 34, last: 35 },
        { cursor: { after: 2 }, first: 3, last: 32 },
    ])('returns sequence $first to $last for cursor $cursor', async ({ cursor, first, last }) => {
        const { data } = await callFunction('listSupportMessages', cursor, user);

        expect([data.messages.at(0).sequence, data.messages.at(-1).sequence]).toEqual([first, last]);
    });

    test.each([{ before: 'latest' }, { after: -1 }, { before: 9, after: 1 }])('returns 400 for %j', async (cursor) => {
        const { status } = await callFunction('listSupportMessages', cursor, user);

        expect(status).toBe(400);
    });

    test("does not return another user's messages", async () => {
        const { data } = await callFunction('listSupportMessages', { userId: user.uid }, await createUser());

        expect(data.messages).toEqual([]);
    });
});

test('deleteAccount removes messages, replies and the thread', async () => {
    const user = await createUserWithMessage();
    await postReply(await createAgent(), user, 'Hi');
    const listCollectionIds = async () =>
        (await firestore.doc(`users/${user.uid}`).listCollections()).map(({ id }) => id);
    expect(await listCollectionIds()).toEqual(['supportMessages', 'supportThreads']);

    await callFunction('deleteAccount', {}, user);

    expect(await listCollectionIds()).toEqual([]);
});

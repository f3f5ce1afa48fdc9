import { randomUUID } from 'node:crypto';
import { callFunction, createUser } from '../../support/backend';
import { createAgent, createUserWithMessage, listMessageBodies, postReply } from '../../support/supportRequests';

let agent;

beforeAll(async () => {
    agent = await createAgent();
});

async function listAllThreads(cursor) {
    const { data } = await callFunction('listSupportThreads', { cursor }, agent);
    return data.nextCursor ? [...data.threads, ...(await listAllThreads(data.nextCursor))] : data.threads;
}

describe.each(['listSupportThreads', 'listThreadMessages', 'postSupportReply', 'resolveSupportThread'])(
    '%s',
    (name) => {
        test.each([undefined, { supportAgent: false }])('returns 403 for custom claims %j', async (claims) => {
            const user = await createUser({ claims });
            const body = { userId: agent.uid, id: randomUUID(), body: 'Hi', lastSeenSequence: 1, supportAgent: true };

            const response = await callFunction(name, body, user);

            expect(response).toMatchObject({ status: 403, data: { error: { code: 'agent-required' } } });
        });
    },
);

test.each([
    ['listSupportThreads', { cursor: 5 }],
    ['listThreadMessages', {}],
    ['listThreadMessages', { userId: 'first/second' }],
    ['postSupportReply', { userId: 'user', id: '0b0e7c1e-8f43-4c57-9d53-2f4a5f0c9b11', body: '' }],
    ['resolveSupportThread', { userId: 'user' }],
])('%s returns 400 for %j', async (name, body) => {
    const { status } = await callFunction(name, body, agent);

    expect(status).toBe(400);
});

test("listSupportThreads shows a user's email and latest message", async () => {
    const user = await createUserWithMessage('How do I print?');

    const threads = await listAllThreads();

    expect(threads).toContainEqual(
        expect.objectContaining({ userId: user.uid, email: user.email, preview: 'How do I print?' }),
    );
});

test("listThreadMessages returns the user's messages", async () => {
    const user = await createUserWithMessage('How do I print?');

    const { data } = await callFunction('listThreadMessages', { userId: user.uid }, agent);

    expect(data.messages).toMatchObject([{ body: 'How do I print?', fromAgent: false }]);
});

describe('postSupportReply', () => {
    test("delivers the reply without the agent's uid", async () => {
        const user = await createUserWithMessage();

        await postReply(agent, user, 'Tap the printer.');

        const { data } = await callFunction('listSupportMessages', { after: 1 }, user);
        expect(data.messages).toMatchObject([{ body: 'Tap the printer.', fromAgent: true }]);
        expect(JSON.stringify(data)).not.toContain(agent.uid);
    });

    test('stores one reply when the id is posted again', async () => {
        const user = await createUserWithMessage('Hello');
        const id = randomUUID();
        await postReply(agent, user, 'Hi', id);

        await postReply(agent, user, 'Hi', id);

        expect(await listMessageBodies(user)).toEqual(['Hello', 'Hi']);
    });

    test('returns 404 for a deleted account', async () => {
        const user = await createUserWithMessage();
        await callFunction('deleteAccount', {}, user);

        const response = await postReply(agent, user, 'Hi');

        expect(response).toMatchObject({ status: 404, data: { error: { code: 'thread-not-found' } } });
    });
});

test('resolveSupportThread returns 404 for a user without a thread', async () => {
    const response = await callFunction('resolveSupportThread', { userId: randomUUID(), lastSeenSequence: 1 }, agent);

    expect(response).toMatchObject({ status: 404, data: { error: { code: 'thread-not-found' } } });
});

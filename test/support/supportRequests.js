import { randomUUID } from 'node:crypto';
import { callFunction, createUser } from './backend';

export function createAgent() {
    return createUser({ claims: { supportAgent: true } });
}

export function postMessage(user, body, id = randomUUID()) {
    return callFunction('postSupportMessage', { id, body }, user);
}

export function postReply(agent, user, body, id = randomUUID()) {
    return callFunction('postSupportReply', { userId: user.uid, id, body }, agent);
}

/** Creates a user whose thread has one message. */
export async function createUserWithMessage(body = 'Hello') {
    const user = await createUser();
    await postMessage(user, body);
    return user;
}

export async function listMessageBodies(user) {
    const { data } = await callFunction('listSupportMessages', {}, user);
    return data.messages.map(({ body }) => body);
}

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { loopbackHost, ports } from '../../dev/ports';

const OWNER_UID = 'owner';
const PROFILE_PATH = `users/${OWNER_UID}`;
const PROFILE = { supportReadAt: '2027-03-14T10:00:00.000Z' };

const OTHER_CALLERS = ['another user', 'a support agent', 'a signed-out client'];
const SERVER_DOCUMENT_PATHS = [
    'accountTokens/token-1',
    'entitlements/purchase-1',
    'quizDays/2027-03-14',
    'quizDays/2027-03-14/rankCounters/0-0-0',
    'rateLimits/counter-1',
    'signInCodes/request-1',
    `${PROFILE_PATH}/quizAttempts/2027-03-14`,
    `${PROFILE_PATH}/quizResults/2027-03-14`,
    `${PROFILE_PATH}/supportMessages/message-1`,
    `${PROFILE_PATH}/supportThreads/main`,
    `unknownCollection/${OWNER_UID}`,
];

const OPERATIONS = {
    get: (document) => document.get(),
    list: (document) => document.parent.get(),
    create: (document) => document.parent.add(PROFILE),
    update: (document) => document.update(PROFILE),
    delete: (document) => document.delete(),
};

let environment;
let databases;

beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
        projectId: 'demo-linnet-rules',
        firestore: { host: loopbackHost, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
    databases = {
        'the owner': environment.authenticatedContext(OWNER_UID).firestore(),
        'another user': environment.authenticatedContext('other').firestore(),
        'a support agent': environment.authenticatedContext('agent', { supportAgent: true }).firestore(),
        'a signed-out client': environment.unauthenticatedContext().firestore(),
    };
    await environment.withSecurityRulesDisabled(async (context) => {
        const database = context.firestore();
        await database.doc(PROFILE_PATH).set(PROFILE);
        await Promise.all(SERVER_DOCUMENT_PATHS.map((path) => database.doc(path).set({ uid: OWNER_UID })));
    });
});

afterAll(() => environment.cleanup());

function testEveryOperationIsDenied(path, callers) {
    describe.each(callers)('%s', (caller) => {
        test.each(Object.keys(OPERATIONS))('cannot %s', async (operation) => {
            await assertFails(OPERATIONS[operation](databases[caller].doc(path)));
        });
    });
}

describe(PROFILE_PATH, () => {
    describe('the owner', () => {
        const getProfileDocument = () => databases['the owner'].doc(PROFILE_PATH);

        test('can create it', async () => {
            const uid = randomUUID();

            await assertSucceeds(environment.authenticatedContext(uid).firestore().doc(`users/${uid}`).set(PROFILE));
        });

        test.each(['get', 'update'])('can %s it', async (operation) => {
            await assertSucceeds(OPERATIONS[operation](getProfileDocument()));
        });

        test.each(['list', 'delete'])('cannot %s', async (operation) => {
            await assertFails(OPERATIONS[operation](getProfileDocument()));
        });

        test.each(['isPremium', 'supportAgent'])('cannot add the field %s', async (field) => {
            await assertFails(getProfileDocument().update({ [field]: true }));
        });

        test.each([12, null, 'yesterday', '2027-03-14T10:00:00.000Z and more'])(
            'cannot set supportReadAt to %p',
            async (supportReadAt) => {
                await assertFails(getProfileDocument().update({ supportReadAt }));
            },
        );
    });

    testEveryOperationIsDenied(PROFILE_PATH, OTHER_CALLERS);
});

describe.each(SERVER_DOCUMENT_PATHS)('%s', (path) => {
    testEveryOperationIsDenied(path, ['the owner', ...OTHER_CALLERS]);
});

test.each(['quizAttempts', 'quizResults', 'rankCounters', 'supportMessages', 'supportThreads'])(
    'denies a collection group query on %s',
    async (name) => {
        await assertFails(databases['the owner'].collectionGroup(name).get());
    },
);

import { createUser } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';

test('has no supportReadAt for a new user', async () => {
    const user = await createUser();
    const { userProfile } = await createSignedInServices(user);

    expect(await userProfile.getSupportReadAt(user.uid)).toBeNull();
});

test('reads the supportReadAt that another device wrote', async () => {
    const user = await createUser();
    const firstDevice = await createSignedInServices(user);
    const secondDevice = await createSignedInServices(user);

    await firstDevice.userProfile.setSupportReadAt(user.uid, '2027-03-14T10:00:00.000Z');

    expect(await secondDevice.userProfile.getSupportReadAt(user.uid)).toBe('2027-03-14T10:00:00.000Z');
});

import { createSignInStore } from '../../src/stores/signInStore';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';

afterEach(() => {
    jest.useRealTimers();
});

async function requestLink() {
    const services = createFakeServices();
    const signIn = createSignInStore({ services }).getState();
    await signIn.requestLink('tester@example.com');
    return { services, signIn };
}

test.each([
    ['resumes waiting for the code after a restart 9 minutes later', 9, true],
    ['asks for an address again after a restart 10 minutes later', 10, false],
])('%s', async (description, elapsedMinutes, expected) => {
    jest.useFakeTimers();
    const { services } = await requestLink();
    jest.advanceTimersByTime(elapsedMinutes * 60_000);
    const restartedStore = createSignInStore({ services });

    await restartedStore.getState().load();

    expect(restartedStore.getState().isAwaitingCode).toBe(expected);
});

test('keeps the secret in secure storage only', async () => {
    const { services } = await requestLink();

    expect(await services.secureStorage.getAllKeys()).toEqual(['signInRequest']);
    expect(await services.storage.getAllKeys()).toEqual([]);
});

test('resends with the same secretHash', async () => {
    const { services, signIn } = await requestLink();

    await signIn.requestLink('tester@example.com');

    const [firstCall, secondCall] = services.api.signIn.requestLink.mock.calls;
    expect(secondCall).toEqual(firstCall);
});

test('keeps the secretHash of an address across a request for another address', async () => {
    const { services, signIn } = await requestLink();
    await signIn.requestLink('other@example.com');

    await signIn.requestLink('tester@example.com');

    const [firstCall, , thirdCall] = services.api.signIn.requestLink.mock.calls;
    expect(thirdCall).toEqual(firstCall);
});

test('removes the secret after signing in', async () => {
    const { services, signIn } = await requestLink();

    await signIn.redeemCode('K7QM2XWP');

    expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

test('redeems the code of a request whose response was lost', async () => {
    const services = createFakeServices();
    services.api.signIn.requestLink.mockRejectedValue(OFFLINE_ERROR);
    const signIn = createSignInStore({ services }).getState();
    await expect(signIn.requestLink('tester@example.com')).rejects.toBe(OFFLINE_ERROR);

    await signIn.redeemCode('K7QM2XWP');

    expect(services.auth.signInWithCustomToken).toHaveBeenCalledWith('custom-token');
});

test('retries a failed Firebase sign-in without redeeming the code again', async () => {
    const { services, signIn } = await requestLink();
    services.auth.signInWithCustomToken.mockRejectedValueOnce(OFFLINE_ERROR);
    await expect(signIn.redeemCode('K7QM2XWP')).rejects.toBe(OFFLINE_ERROR);

    await signIn.redeemCode('K7QM2XWP');

    expect(services.api.signIn.redeemCode).toHaveBeenCalledTimes(1);
});

test('closing the provider’s sheet does not start a Firebase sign-in', async () => {
    const services = createFakeServices();
    jest.spyOn(services.socialSignIn, 'requestToken').mockResolvedValue(null);

    await createSignInStore({ services }).getState().signInWithProvider('google');

    expect(services.auth.signInWithProviderToken).not.toHaveBeenCalled();
});

import { copyStoredData, loadProfile } from '../support/backupSteps';
import { createReleasedServices } from '../support/releasedDevice';

/** Every read fails until `restoreReads` is called. */
async function loadWithFailingReads() {
    const services = createReleasedServices();
    const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('EIO'));
    return { ...(await loadProfile(services)), restoreReads: () => getItem.mockRestore() };
}

describe.each([
    {
        storeName: 'appLock',
        applyChange: (state) => state.setPackageLocked('com.example.games', true),
        expectedState: { enabled: true, lockedPackages: ['com.example.clips', 'com.example.games'] },
    },
    {
        storeName: 'reminder',
        applyChange: (state) => state.setEnabled(false),
        expectedState: { enabled: false, time: '07:30' },
    },
    {
        storeName: 'palette',
        applyChange: (state) => state.setToolOptions('marker', { size: 40 }),
        expectedState: { color: '#123456', optionsByTool: { pen: { size: 80 }, marker: { size: 40 } } },
    },
    {
        storeName: 'streak',
        applyChange: (state) => state.recordColoredDay('2027-01-09'),
        expectedState: { current: 4 },
    },
])('a change to $storeName after a failed read', ({ storeName, applyChange, expectedState }) => {
    test('writes nothing while reads keep failing', async () => {
        const { services, getState } = await loadWithFailingReads();
        const storedData = copyStoredData(services);

        await applyChange(getState(storeName));

        expect(copyStoredData(services)).toEqual(storedData);
    });

    test('is merged with the stored values when the next read succeeds', async () => {
        const { services, getState, restoreReads } = await loadWithFailingReads();
        restoreReads();

        await applyChange(getState(storeName));

        expect((await loadProfile(services)).getState(storeName)).toMatchObject(expectedState);
    });

    test('is merged with the stored values by a later load', async () => {
        const { services, getState, restoreReads } = await loadWithFailingReads();
        await applyChange(getState(storeName));
        restoreReads();

        await getState(storeName).load();

        expect((await loadProfile(services)).getState(storeName)).toMatchObject(expectedState);
    });
});

test('reports a change that it could not write after a failed read', async () => {
    const { getState } = await loadWithFailingReads();

    await getState('reminder').setTime('08:00');

    expect(getState('reminder')).toMatchObject({ time: '08:00', hasSaveFailed: true });
});

test('a quiz does not start over an attempt that cannot be read', async () => {
    const { getState } = await loadWithFailingReads();

    await expect(getState('quizAttempt').reserveAttemptId()).rejects.toThrow('The stored attempt cannot be read');
});

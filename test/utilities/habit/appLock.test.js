import { getLatestDraftId, getLockStatus, searchApps } from '../../../src/utilities/habit/appLock';

test('getLatestDraftId returns the draft that was edited last', () => {
    const pages = [
        { id: 'finished', status: 'finished', updatedAt: '2027-03-10T12:00:00.000Z' },
        { id: 'older-draft', status: 'draft', updatedAt: '2027-03-08T12:00:00.000Z' },
        { id: 'newer-draft', status: 'draft', updatedAt: '2027-03-09T12:00:00.000Z' },
    ];

    expect(getLatestDraftId(pages)).toBe('newer-draft');
});

test('getLatestDraftId returns null when every page is finished', () => {
    expect(getLatestDraftId([{ id: 'finished', status: 'finished' }])).toBeNull();
});

test.each(['cafe', 'CAFÉ', ' finder ', '(beta'])('searchApps matches the query "%s"', (query) => {
    const apps = [{ label: 'Café Finder (beta)' }, { label: 'Clips' }];

    expect(searchApps(apps, query)).toEqual([{ label: 'Café Finder (beta)' }]);
});

test.each([
    ['off', { enabled: false }],
    ['no-apps', { lockedPackages: [] }],
    ['unlocked', { unlockedDate: '2027-03-10' }],
    ['locked', { unlockedDate: '2027-03-09' }],
])('getLockStatus is %s for %j on 2027-03-10', (expectedStatus, changes) => {
    const config = { enabled: true, lockedPackages: ['com.example.clips'], unlockedDate: null, ...changes };

    expect(getLockStatus(config, '2027-03-10')).toBe(expectedStatus);
});

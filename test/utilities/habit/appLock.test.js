import { getLockStatus, searchApps } from '../../../src/utilities/habit/appLock';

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

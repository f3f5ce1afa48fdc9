// `npm run lock:functions` updates the lockfile that these tests check.
import lockfile from '../../functions/package-lock.json';
import manifest from '../../functions/package.json';
import workspaceLockfile from '../../package-lock.json';

function listVersions({ packages }) {
    return Object.entries(packages)
        .filter(([location]) => location.includes('node_modules/'))
        .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

test('locks the dependencies of functions/package.json', () => {
    expect(lockfile.packages[''].dependencies).toEqual(manifest.dependencies);
});

test('deploys only package versions that the tests run', () => {
    const testedVersions = listVersions(workspaceLockfile);

    expect(listVersions(lockfile).filter((version) => !testedVersions.includes(version))).toEqual([]);
});

test('names no registry host', () => {
    expect(Object.values(lockfile.packages).filter(({ resolved }) => resolved)).toEqual([]);
});

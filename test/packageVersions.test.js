import sdkVersions from 'expo/bundledNativeModules.json';
import { dependencies, devDependencies } from '../package.json';

test('every package that the Expo SDK pins has the version range of the SDK', () => {
    const mismatches = Object.entries({ ...dependencies, ...devDependencies }).filter(
        ([name, range]) => name in sdkVersions && range !== sdkVersions[name],
    );

    expect(mismatches).toEqual([]);
});

import { AppRegistry } from 'react-native';

/** Runs the entry point at `entryPath` and returns the component that it registers. */
export function loadRootComponent(entryPath) {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual(entryPath);
    const [, getComponent] = registerComponent.mock.lastCall;
    return getComponent();
}

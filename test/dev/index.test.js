/**
 * Runs the development entry point for a phone, once for iOS and once for Android.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import '../support/nodeFetch';
import '../support/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { createEmail } from '../support/backend';
import { loadRootComponent } from '../support/loadRootComponent';
import { pressControl } from '../support/renderApp';

jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { hostUri: '127.0.0.1:8081' } },
}));

test('the test login reaches Home with no reported error', async () => {
    const Root = loadRootComponent(require.resolve('../../dev/index.js'));
    globalThis.linnet.socialSignIn.setEmail(createEmail());
    const reportError = jest.spyOn(globalThis.linnet.crashReporter, 'reportError');

    render(<Root />);
    await pressControl('Skip');
    await pressControl('Continue with Google');
    await pressControl('Subscribe');

    expect(await screen.findByText('Make your first page')).toBeVisible();
    expect(reportError).not.toHaveBeenCalled();
});

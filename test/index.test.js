/**
 * Runs index.js with the real services, once for iOS and once for Android. Only native modules are mocked.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import './support/nodeFetch';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { googleSignInModule, keychainItems } from './support/nativeModules';
import { getBackendUrls } from '../dev/ports';
import { createEmail, createReceipt } from './support/backend';
import { loadRootComponent } from './support/loadRootComponent';
import { pressControl } from './support/renderApp';
import { REQUIRED_VARIABLES } from './support/requiredVariables';

const { authUrl, functionsUrl } = getBackendUrls();
const EXPECTED_BY_PLATFORM = {
    ios: { providerCount: 2, renewalTerms: /cancel in the App Store/ },
    android: { providerCount: 1, renewalTerms: /cancel in Google Play/ },
};

const mockStoreBilling = {
    getProducts: async () => [
        { id: 'linnet_premium_yearly', period: 'P1Y', displayPrice: '€30.00', price: 30, currencyCode: 'EUR' },
    ],
    getPurchases: async () => [],
    purchase: async (planId) => ({ status: 'purchased', receipt: createReceipt({ planId }), transactionId: '1' }),
    finishPurchase: async () => {},
};

jest.mock('../modules/store-billing', () => ({ loadStoreBilling: () => mockStoreBilling }));

/** The Auth emulator serves https://HOST/PATH at /HOST/PATH, so no request leaves this machine. */
function redirectHttpsToEmulator() {
    const nodeFetch = globalThis.fetch;
    globalThis.fetch = (resource, options) =>
        nodeFetch(typeof resource === 'string' ? resource.replace('https:/', authUrl) : resource, options);
}

test('the production root takes a new user from the Tour to Home, with the session in secure storage', async () => {
    const expected = EXPECTED_BY_PLATFORM[Platform.OS];
    const idToken = JSON.stringify({ sub: createEmail() });
    googleSignInModule.signIn.mockResolvedValue({ idToken });
    redirectHttpsToEmulator();
    Object.assign(process.env, REQUIRED_VARIABLES, { EXPO_PUBLIC_FUNCTIONS_URL: functionsUrl });
    const Root = loadRootComponent(require.resolve('../index'));

    render(<Root />);
    await pressControl('Skip');
    expect(await screen.findAllByRole('button', { name: /Continue with/ })).toHaveLength(expected.providerCount);
    await pressControl('Continue with Google');
    expect(await screen.findByText(expected.renewalTerms)).toBeVisible();
    await pressControl('Subscribe');

    expect(await screen.findByText('Make your first page')).toBeVisible();
    expect([...keychainItems.keys()]).toEqual([expect.stringMatching(/^firebase_authUser/)]);
});

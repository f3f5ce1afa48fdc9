import { act, screen } from '@testing-library/react-native';
import { createFakeApi, NO_ENTITLEMENT } from '../../fakes/fakeApi';
import { createFakeServices } from '../../fakes/fakeServices';
import { launchApp } from '../../support/renderApp';

test('loads the plans when the connection returns', async () => {
    const services = createFakeServices({ api: createFakeApi({ entitlement: NO_ENTITLEMENT }) });
    services.network.setIsOnline(false);
    services.subscription.setBehavior({ isReachable: false });
    launchApp(services);
    await screen.findByText(/can’t reach the App Store/);

    services.subscription.setBehavior({ isReachable: true });
    await act(async () => services.network.setIsOnline(true));

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

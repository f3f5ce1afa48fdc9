import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createTourStore } from '../../src/stores/tourStore';
import { TEST_USER } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';

export const TEST_UID = TEST_USER.uid;

/** Renders the whole app without waiting for a screen. Returns `services`. */
export function launchApp(services) {
    render(<App services={services} />);
    return services;
}

/** Renders the whole app as the subscriber TEST_UID and waits for Home. Returns `services`. */
export async function renderApp(services = createFakeServices()) {
    await createTourStore({ services }).getState().completeTour();
    launchApp(services);
    await screen.findByRole('tab', { name: 'Home' });
    return services;
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => {
        fireEvent.press(control);
    });
}

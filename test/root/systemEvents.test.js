// Runs the real network and lifecycle services, NetInfo and AppState, on the events that their native modules emit.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createLifecycle } from '../../src/services/lifecycle';
import { createNetwork } from '../../src/services/network';
import { createFakeServices } from '../fakes/fakeServices';
import { fillRegion, INSIDE_SQUARE, RASPBERRY_PIXEL, readSavedPixels, renderCanvas } from '../support/canvasSteps';
import { renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';
import { openSupportChat, sendMessage } from '../support/supportSteps';

const ONLINE = { type: 'wifi', isConnected: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, details: null };
const UNKNOWN = { type: 'unknown', isConnected: null, details: null };

let mockConnection;

jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => mockConnection,
}));
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
}));

globalThis.fetch = jest.fn(() => new Promise(() => {}));

function createServices(connection) {
    mockConnection = connection;
    const services = createFakeServices({ network: createNetwork(), lifecycle: createLifecycle() });
    services.api.support.postMessage.mockResolvedValue({ createdAt: '2027-03-14T12:00:00.000Z' });
    return services;
}

function emitConnection(connection) {
    mockConnection = connection;
    return act(async () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection));
}

function emitAppState(appState) {
    return act(async () => DeviceEventEmitter.emit('appStateDidChange', { app_state: appState }));
}

describe('connectivity', () => {
    test('a cold start offline shows the saved pages', async () => {
        const services = createServices(OFFLINE);
        await seedPage(services, { title: 'Garden' });

        await renderApp(services);

        expect(await screen.findByText('Garden')).toBeVisible();
    });

    test('after a cold start offline, the chat says so', async () => {
        await renderApp(createServices(OFFLINE));

        await openSupportChat();

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });

    test('an unknown connection counts as online', async () => {
        await renderApp(createServices(UNKNOWN));

        await openSupportChat();

        expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
    });

    test('a message written after the connection drops is sent when it returns', async () => {
        await renderApp(createServices(ONLINE));
        await openSupportChat();
        await emitConnection(OFFLINE);
        await sendMessage('How do I print?');
        await screen.findByText('Waiting to send');

        await emitConnection(ONLINE);

        expect(await screen.findByText(/^Sent · /)).toBeOnTheScreen();
    });

    test('NetInfo probes no host', async () => {
        await renderApp(createServices(ONLINE));

        expect(globalThis.fetch).not.toHaveBeenCalled();
    });
});

// iOS reports only 'inactive' in the app switcher, where the user can end the app.
test.each(['background', 'inactive'])('Canvas saves when the app state becomes %s', async (appState) => {
    const services = await renderCanvas({ services: createServices(ONLINE) });
    await fillRegion(INSIDE_SQUARE);

    await emitAppState(appState);

    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL]);
});

test('the chat shows a reply that arrived in the background', async () => {
    const { api } = await renderApp(createServices(ONLINE));
    await openSupportChat();
    await screen.findByText('How can we help?');
    await emitAppState('background');
    api.support.listMessages.mockResolvedValue([
        { id: 'a', sequence: 1, fromAgent: true, body: 'Tap the printer.', createdAt: '2027-03-13T12:30:00.000Z' },
    ]);

    await emitAppState('active');

    expect(await screen.findByText('Tap the printer.')).toBeOnTheScreen();
});

import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/services/crashReporter';

const DSN = 'https://key@sentry.invalid/1';
const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
    const sdk = jest.requireActual('@sentry/react-native');
    const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
    return { ...sdk, init: (options) => sdk.init({ ...options, transport, enableNative: false }) };
});

beforeAll(() => {
    // In a development build, Sentry asks Metro to symbolicate each event.
    jest.replaceProperty(globalThis, '__DEV__', false);
});

afterEach(() => Sentry.getCurrentScope().setClient(undefined));

async function captureEvent(crashReporter, error) {
    crashReporter.reportError(error);
    await Sentry.flush();
    const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
    return event;
}

test('does not start Sentry without a DSN', () => {
    createCrashReporter(undefined).reportError(new Error('Save failed'));

    expect(Sentry.getClient()).toBeUndefined();
});

test('installs no screenshot, view hierarchy or replay integration', () => {
    createCrashReporter(DSN);

    const { integrations } = Sentry.getClient().getOptions();
    expect(integrations.filter(({ name }) => /screenshot|hierarchy|replay/i.test(name))).toEqual([]);
});

test('turns off session tracking, which the native SDKs enable by default', () => {
    createCrashReporter(DSN);

    expect(Sentry.getClient().getOptions().enableAutoSessionTracking).toBe(false);
});

test('sends an error without its file path', async () => {
    const crashReporter = createCrashReporter(DSN);

    const event = await captureEvent(crashReporter, new Error('Cannot read file:///photos/family.jpg'));

    expect(event.exception.values[0].value).toBe('Cannot read [removed]');
});

test('sends no breadcrumbs', async () => {
    const crashReporter = createCrashReporter(DSN);
    Sentry.addBreadcrumb({ category: 'console', message: 'Opened My page' });

    const event = await captureEvent(crashReporter, new Error('Save failed'));

    expect(event.breadcrumbs).toBeUndefined();
});

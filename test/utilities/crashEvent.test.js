import { scrubCrashEvent } from '../../src/utilities/crashEvent';

test.each([
    ['a file URI', "Cannot read 'file:///data/Birthday party.jpg' now", "Cannot read '[removed]' now"],
    ['a content URI', 'No access to content://media/external/images/7', 'No access to [removed]'],
    ['an absolute path', 'ENOENT: /var/mobile/Containers/My page.png', 'ENOENT: [removed]'],
    ['a file name quoted by iOS', 'The file “My page.png” couldn’t be opened', 'The file [removed] couldn’t be opened'],
    ['image data', 'Bad source data:image/png;base64,iVBORw0KGgo=', 'Bad source [removed]'],
    ['an email address', 'No user tester@example.com found', 'No user [removed] found'],
])('removes %s from an exception message', (description, value, expected) => {
    const event = scrubCrashEvent({ exception: { values: [{ value }] } });

    expect(event.exception.values[0].value).toBe(expected);
});

test('keeps the type, an ordinary message and the stack trace', () => {
    const exception = {
        type: 'RequestError',
        value: 'Firebase: Error (auth/internal-error).',
        stacktrace: { frames: [{ filename: 'app:///index.android.bundle' }] },
    };

    expect(scrubCrashEvent({ exception: { values: [exception] } }).exception.values).toEqual([exception]);
});

test('drops breadcrumbs, extra values, the request and the user', () => {
    const event = { level: 'error', breadcrumbs: [{}], extra: { title: 'My page' }, request: {}, user: { id: 'uid' } };

    expect(scrubCrashEvent(event)).toEqual({ level: 'error' });
});

import { buildThread, getDayLabel, isValidMessage, mergeHistory } from '../../../src/utilities/support/supportMessages';

const createMessages = (...sequences) => sequences.map((sequence) => ({ id: `id-${sequence}`, sequence }));

test.each([
    ['one letter', 'a', true],
    ['2,000 emoji', '🎨'.repeat(2000), true],
    ['2,000 letters and a trailing space', `${'a'.repeat(2000)} `, true],
    ['2,001 letters', 'a'.repeat(2001), false],
    ['only whitespace', ' \n', false],
    ['only a zero-width space', '\u200B', false],
])('validates a message of %s', (_, text, expected) => {
    expect(isValidMessage(text)).toBe(expected);
});

test('merges an overlapping page in sequence order', () => {
    const history = mergeHistory(createMessages(9, 10), createMessages(8, 9));

    expect(history.map(({ sequence }) => sequence)).toEqual([8, 9, 10]);
});

test('drops the messages before a gap', () => {
    const history = mergeHistory(createMessages(1, 2), createMessages(8, 9));

    expect(history.map(({ sequence }) => sequence)).toEqual([8, 9]);
});

test('does not append a sent message that belongs on an earlier page', () => {
    const thread = buildThread(createMessages(9), [{ id: 'id-2', sequence: 2, localState: 'sent' }]);

    expect(thread.map(({ sequence }) => sequence)).toEqual([9]);
});

test('shows a queued message once, as sent, when the history already has it', () => {
    const thread = buildThread(createMessages(1), [{ id: 'id-1', localState: 'queued' }]);

    expect(thread).toEqual([{ id: 'id-1', sequence: 1, localState: 'sent' }]);
});

test.each([
    ['2027-03-14T00:05', 'Today'],
    ['2027-03-13T23:55', 'Yesterday'],
    ['2027-03-12T10:00', 'Friday, March 12'],
    ['2026-12-31T10:00', 'December 31, 2026'],
])('labels local time %s as %s', (createdAt, expected) => {
    expect(getDayLabel({ createdAt }, undefined, new Date('2027-03-14T09:00'))).toBe(expected);
});

test('has no day label after a message of the same local date', () => {
    expect(getDayLabel({ createdAt: '2027-03-14T23:00' }, { createdAt: '2027-03-14T01:00' })).toBeNull();
});

import * as fc from 'fast-check';
import { codeFormSchema, emailFormSchema, formatCode } from '../../../src/utilities/account/signInInput';

test('trims and lower-cases an email address', () => {
    expect(emailFormSchema.parse({ email: '  Tester+Art@Example.COM ' })).toEqual({ email: 'tester+art@example.com' });
});

test.each([
    ['a blank address', '   ', 'Enter your email address.'],
    ['an address without a domain', 'tester@', 'That doesn’t look like an email address.'],
    ['an address of 255 characters', `${'a'.repeat(243)}@example.com`, 'That address is too long.'],
])('rejects %s', (description, email, expectedMessage) => {
    expect(emailFormSchema.safeParse({ email }).error.issues[0].message).toBe(expectedMessage);
});

test('ignores case, spaces and dashes in a code', () => {
    expect(codeFormSchema.parse({ code: ' k7qm – 2xwp ' })).toEqual({ code: 'K7QM2XWP' });
});

test('rejects an incomplete code', () => {
    expect(codeFormSchema.safeParse({ code: 'K7QM-2' }).error.issues[0].message).toBe(
        'Enter all 8 characters of the code.',
    );
});

test.each([
    ['k7qm', 'K7QM'],
    ['K7QM-', 'K7QM'],
    ['k7qm2', 'K7QM-2'],
    [' k7qm 2xwp\n', 'K7QM-2XWP'],
    ['K7QM-2XWP9', 'K7QM-2XWP'],
])('formats %j as %j', (text, expected) => {
    expect(formatCode(text)).toBe(expected);
});

test('formatting a formatted code changes nothing', () => {
    fc.assert(
        fc.property(fc.string({ maxLength: 20, size: 'max' }), (text) => {
            expect(formatCode(formatCode(text))).toBe(formatCode(text));
        }),
        { seed: 1 },
    );
});

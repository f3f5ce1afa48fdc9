import { z } from 'zod';

export const CODE_LIFETIME_MINUTES = 10;

const CODE_LENGTH = 8;
const CODE_GROUP_LENGTH = 4;
const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
    email: z
        .string()
        .trim()
        .toLowerCase()
        .min(1, 'Enter your email address.')
        .max(MAX_EMAIL_LENGTH, 'That address is too long.')
        .pipe(z.email('That doesn’t look like an email address.')),
});

function normalizeCode(text) {
    return text.replace(/[^a-z\d]/gi, '').toUpperCase();
}

export const codeFormSchema = z.object({
    code: z
        .string()
        .transform(normalizeCode)
        .pipe(z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} characters of the code.`)),
});

/** Formats typed or pasted text as the mail shows a code: XXXX-XXXX. */
export function formatCode(text) {
    const code = normalizeCode(text).slice(0, CODE_LENGTH);
    return code.length > CODE_GROUP_LENGTH
        ? `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`
        : code;
}

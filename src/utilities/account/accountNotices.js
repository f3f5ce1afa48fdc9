// A notice is what the user reads about an account action: `{ message, tone, icon, canRetry }`.

const NOTICES_BY_ERROR_KIND = {
    offline: { message: 'You’re offline. Check your connection.', icon: 'wifi-off', canRetry: true },
    timeout: { message: 'This is taking longer than it should.', canRetry: true },
    server: { message: 'Something went wrong on our side.', canRetry: true },
};

const NOTICES_BY_ERROR_CODE = {
    'rate-limited': { message: 'That’s a lot of emails. Use the newest code, or wait 15 minutes for a new link.' },
    'mail-unavailable': { message: 'We couldn’t send the email just now.', canRetry: true },
    'invalid-code': { message: 'That code doesn’t match. Use the one in our newest email.' },
    'expired-code': { message: 'That code has expired. Ask for a new link below.' },
    'too-many-attempts': { message: 'That code is locked after five wrong tries. Ask for a new link below.' },
    'missing-secret': { message: 'That link has been used already, or wasn’t asked for here. Get a new one below.' },
    'auth/user-disabled': { message: 'This account has been turned off.' },
    'auth/account-exists-with-different-credential': {
        message: 'You already have an account with that address. Sign in with your email.',
    },
    'purchase-in-use': {
        message: 'This subscription belongs to another Linnet account. Sign in with that account to use it.',
    },
    'purchase-unconfirmed': {
        message: 'We couldn’t confirm your purchase yet. Tap Restore purchases to finish. You won’t pay twice.',
    },
};

/** Returns the notice for an anticipated `error`, or undefined for any other. */
export function findErrorNotice(error) {
    return NOTICES_BY_ERROR_CODE[error.code] ?? NOTICES_BY_ERROR_KIND[error.kind];
}

export function getErrorNotice(error, fallbackMessage) {
    return { tone: 'error', ...(findErrorNotice(error) ?? { message: fallbackMessage, canRetry: true }) };
}

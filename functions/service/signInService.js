import { ApiError } from '../apiError.js';
import { hashText } from '../hash.js';
import { generateCode, normalizeCode } from './signInCode.js';

const MINUTE_MS = 60_000;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;
const EMAIL_RATE_LIMIT = { name: 'sign-in-per-email', limit: 5, windowMs: 15 * MINUTE_MS };
// High enough for a classroom behind one IP address.
const IP_RATE_LIMIT = { name: 'sign-in-per-ip', limit: 40, windowMs: 15 * MINUTE_MS };

export function createSignInService({ accountRepository, signInCodeRepository, rateLimiter, mailer }) {
    return {
        /** Never reads the account, so known and unknown addresses get the same reply. */
        async sendSignInLink({ email, secretHash, ipAddress }) {
            if (ipAddress) {
                await rateLimiter.consumeRequest(IP_RATE_LIMIT, ipAddress);
            }
            await rateLimiter.consumeRequest(EMAIL_RATE_LIMIT, email);

            const code = generateCode();
            await signInCodeRepository.saveCode(getRequestId(email, secretHash), {
                codeHash: hashCode(code, secretHash),
                expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
            });
            await mailer.sendSignInMail({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
        },

        /** Consumes `code` and returns a custom token for the account of `email`, creating the account if needed. */
        async redeemCode({ email, code, secret }) {
            const secretHash = hashText(secret);
            const isConsumed = await signInCodeRepository.consumeCode(getRequestId(email, secretHash), (record) => {
                assertRedeemable(record);
                return record.codeHash === hashCode(code, secretHash);
            });
            if (!isConsumed) {
                throw new ApiError(400, 'invalid-code', 'code does not match an open request for email and secret');
            }

            const user = await accountRepository.findOrCreateUser(email);
            if (!user.emailVerified) {
                // Someone who does not own the address may have registered it.
                await accountRepository.removeCredentials(user);
                await accountRepository.setVerifiedEmail(user.uid, email);
            }
            return accountRepository.createCustomToken(user.uid);
        },
    };
}

// A caller without the device secret cannot redeem, replace or lock another device's code.
function getRequestId(email, secretHash) {
    return hashText(`${secretHash}:${email}`);
}

// secretHash is never stored, so the short code cannot be recovered from a copy of the database.
function hashCode(code, secretHash) {
    return hashText(`${secretHash}:${normalizeCode(code)}`);
}

function assertRedeemable({ expiresAt, failedAttemptCount }) {
    if (expiresAt <= new Date()) {
        throw new ApiError(400, 'expired-code', `code is older than ${CODE_LIFETIME_MINUTES} minutes`);
    }
    if (failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
        throw new ApiError(400, 'too-many-attempts', `code is locked after ${MAX_FAILED_ATTEMPTS} failed attempts`);
    }
}

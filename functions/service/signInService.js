import { ApiError } from '../apiError.js';
import { hashText } from '../hash.js';
import { generateCode, normalizeCode } from './signInCode.js';

const MINUTE_MS = 60_000;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;
const EMAIL_RATE_LIMIT = { name: 'sign-in-per-email', limit: 5, windowMs: 15 * MINUTE_MS };
// High enough for a classroom behind one IP address.
const IP_RATE_LIMIT = { name: 'sign-in-per-ip', limit: 40, windowMs: 15 * MINUTE_MS };

export function createSignInService({ accountRepository, signInCodeRepository, rateLimiter, mailer }) {
    return {
        /** Never reads the account, so known and unknown addresses get the same reply. */
        async sendSignInLink({ email, secretHash, client, ipAddress }) {
            if (ipAddress) {
                await rateLimiter.consumeRequest(IP_RATE_LIMIT, ipAddress);
            }
            await rateLimiter.consumeRequest(EMAIL_RATE_LIMIT, email);

            const code = generateCode();
            // Sent first, so that a refused mail leaves the earlier code valid.
            await mailer.sendSignInMail({ email, code, client, lifetimeMinutes: CODE_LIFETIME_MINUTES });
            await signInCodeRepository.saveCode(getRequestId(email, secretHash), {
                codeHash: hashCode(code, secretHash),
                expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
            });
        },

        /**
         * Returns a custom token for the account of `email`, creating the account if needed. The sign-in consumes
         * `code`, not this call, so a device that lost the response can repeat it.
         */
        async redeemCode({ email, code, secret }) {
            const secretHash = hashText(secret);
            const requestId = getRequestId(email, secretHash);
            const matchedRecord = await signInCodeRepository.matchCode(requestId, (record) => {
                assertRedeemable(record);
                return record.codeHash === hashCode(code, secretHash);
            });
            if (!matchedRecord) {
                throw new ApiError(400, 'invalid-code', 'code does not match an open request for email and secret');
            }

            const user = await accountRepository.findOrCreateUser(email);
            const { lastSignInTime } = user.metadata;
            if (!matchedRecord.redemption) {
                await signInCodeRepository.saveRedemption(requestId, { lastSignInTime });
            } else if (matchedRecord.redemption.lastSignInTime !== lastSignInTime) {
                throw new ApiError(400, 'expired-code', 'The account has signed in since code was redeemed');
            }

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

import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ApiError } from '../apiError.js';

const MAX_BODY_BYTES = 32 * 1024;

// Any other verifyIdToken error is an outage, which must not look like a bad token to the app.
const REJECTED_TOKEN_CODES = [
    'auth/argument-error',
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/user-disabled',
    'auth/user-not-found',
];

/**
 * Returns `createEndpoint({ isPublic, bodySchema }, handleRequest)`, which defines a JSON POST function.
 * `handleRequest({ uid, claims, body, ipAddress })` returns the response body or throws an ApiError.
 * `uid` and `claims` come from the Bearer token, which is required unless `isPublic` is true.
 */
export function createEndpointFactory(auth) {
    return function createEndpoint({ isPublic = false, bodySchema }, handleRequest) {
        // Any origin may call: requests carry a Bearer token and no cookie.
        return onRequest({ cors: true }, async (request, response) => {
            try {
                if (request.method !== 'POST') {
                    response.set('Allow', 'POST');
                    throw new ApiError(405, 'method-not-allowed', `Method must be POST, got ${request.method}`);
                }
                const claims = isPublic ? undefined : await verifyBearerToken(auth, request);
                const body = parseBody(request, bodySchema);
                const result = await handleRequest({
                    uid: claims?.uid,
                    claims,
                    body,
                    ipAddress: getIpAddress(request),
                });
                response.json(result ?? {});
            } catch (error) {
                sendError(response, error);
            }
        });
    };
}

async function verifyBearerToken(auth, request) {
    const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!idToken) {
        throw new ApiError(401, 'unauthenticated', 'Authorization header must be "Bearer <ID token>"');
    }
    try {
        const checkRevoked = true;
        return await auth.verifyIdToken(idToken, checkRevoked);
    } catch (error) {
        if (REJECTED_TOKEN_CODES.includes(error.code)) {
            throw new ApiError(401, 'unauthenticated', `ID token was rejected with ${error.code}`);
        }
        throw error;
    }
}

function parseBody(request, bodySchema) {
    if (request.rawBody?.length > MAX_BODY_BYTES) {
        throw new ApiError(413, 'body-too-large', `Request body must be at most ${MAX_BODY_BYTES} bytes`);
    }
    const result = bodySchema.safeParse(request.body ?? {});
    if (!result.success) {
        const [{ path, message }] = result.error.issues;
        throw new ApiError(400, 'invalid-body', `${['body', ...path].join('.')}: ${message}`);
    }
    return result.data;
}

// Google's front end appends the caller's address. Earlier entries, which `request.ip` uses, come from the caller.
function getIpAddress(request) {
    return request.get('X-Forwarded-For')?.split(',').at(-1).trim();
}

function sendError(response, error) {
    if (error instanceof ApiError) {
        response.status(error.status).json({ error: { code: error.code, message: error.message }, ...error.data });
        return;
    }
    logger.error(error.stack);
    response.status(500).json({ error: { code: 'internal', message: 'Internal server error' } });
}

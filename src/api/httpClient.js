import { AxiosError, create as createAxios, isAxiosError } from 'axios';
import { applyTimeout } from '../scheduling/timeout';
import { RequestError } from '../utilities/requestError';

const DEFAULT_TIMEOUT_MS = 20000;

function getErrorKind({ response, code }) {
    if (response) {
        return response.status >= 500 ? 'server' : 'refused';
    }
    return code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
}

// The AxiosError is not kept as a cause, because it holds the request body and the ID token.
function createRequestError(axiosError) {
    const { config, message, response } = axiosError;
    return new RequestError(`${config.url} failed: ${message}`, {
        kind: getErrorKind(axiosError),
        status: response?.status,
        code: response?.data?.error?.code,
        data: response?.data,
    });
}

/**
 * Creates the axios instance for the Cloud Functions at `baseUrl`. Requests reject with a
 * RequestError. `getIdToken({ forceRefresh })` resolves to the Bearer token, or to null when no
 * user is signed in.
 */
export function createHttpClient({ baseUrl, getIdToken, timeoutMs = DEFAULT_TIMEOUT_MS }) {
    const httpClient = createAxios({
        baseURL: baseUrl,
        timeout: timeoutMs,
        transitional: { clarifyTimeoutError: true },
    });

    httpClient.interceptors.request.use(async (config) => {
        const forceRefresh = config.isTokenRetry === true;
        const idToken = await applyTimeout(getIdToken({ forceRefresh }), timeoutMs);
        if (idToken) {
            config.headers.setAuthorization(`Bearer ${idToken}`);
        }
        return config;
    });

    httpClient.interceptors.response.use(undefined, (error) => {
        if (!isAxiosError(error)) {
            throw error;
        }
        // The forced refresh replaces a stale token, and ends a session that was revoked.
        if (error.response?.status === 401 && !error.config.isTokenRetry) {
            return httpClient.request({ ...error.config, isTokenRetry: true });
        }
        throw createRequestError(error);
    });

    return httpClient;
}

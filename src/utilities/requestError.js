/**
 * A failed call to the backend or to Firebase Authentication.
 *
 * `kind` is 'offline', 'timeout', 'server' (5xx) or 'refused' (any other rejection). `status`,
 * `code` and `data` are the HTTP status, the error code and the response body, where they exist.
 */
export class RequestError extends Error {
    constructor(message, { kind, status, code, data }) {
        super(message);
        this.name = 'RequestError';
        this.kind = kind;
        this.status = status;
        this.code = code;
        this.data = data;
    }
}

/** An expected failure. Endpoints answer it with `status` and `{ error: { code, message }, ...data }`. */
export class ApiError extends Error {
    constructor(status, code, message, data = {}) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.data = data;
    }
}

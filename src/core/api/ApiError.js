/**
 * A failed API call. `code` is the server's error code, or `timeout` or `unreachable` when no usable response arrived.
 * `status` is the HTTP status, or null in those two cases.
 */
export class ApiError extends Error {
    constructor({code, message, status = null, details = null, cause}) {
        super(message, {cause});
        this.name = 'ApiError';
        this.code = code;
        this.status = status;
        this.details = details;
    }
}

/** An error that reaches the client as `{error: {code, message, details}}` with the HTTP `status`. */
export class ApiError extends Error {
    constructor(status, code, message, details) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.details = details;
    }
}

export function createUnauthorizedError(message) {
    return new ApiError(401, 'unauthorized', message);
}

export function createRateLimitError(message, delayMs) {
    const retryAfterSeconds = Math.max(1, Math.ceil(delayMs / 1000));
    return new ApiError(429, 'rate_limited', `${message}; retry after ${retryAfterSeconds} seconds`, {retryAfterSeconds});
}

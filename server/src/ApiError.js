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

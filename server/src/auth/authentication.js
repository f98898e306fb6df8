import {createUnauthorizedError} from '../ApiError.js';

/** Creates the middleware that sets `request.user` from the bearer token, or answers 401. */
export function createAuthenticationMiddleware(sessionService) {
    return async function requireUser(request, response, next) {
        response.set('Cache-Control', 'no-store');
        const sessionToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
        if (!sessionToken) {
            throw createUnauthorizedError('Authorization header must be "Bearer <sessionToken>"');
        }
        request.user = await sessionService.authenticateUser(sessionToken);
        next();
    };
}

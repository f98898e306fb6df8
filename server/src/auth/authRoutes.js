import {Router} from 'express';
import {isValidEmail, normalizeEmail} from '../../domain/email.js';
import {MAX_EMAIL_LENGTH} from '../../domain/limits.js';
import {generateDisplayName} from '../account/displayName.js';
import {ApiError} from '../ApiError.js';

function parseEmail(email) {
    if (!isValidEmail(email)) {
        throw new ApiError(400, 'invalid_email', `email must be one address of at most ${MAX_EMAIL_LENGTH} characters`);
    }
    return normalizeEmail(email);
}

export function createAuthRouter({codeService, sessionService, userRepository, clock}) {
    const router = Router();

    router.post('/auth/request-code', async (request, response) => {
        response.json(await codeService.sendCode(parseEmail(request.body.email), request.ip));
    });

    router.post('/auth/verify', async (request, response) => {
        const email = parseEmail(request.body.email);
        await codeService.consumeCode(email, request.body.code);
        const {user, isNewUser} = await userRepository.findOrCreateUser({email, displayName: generateDisplayName(), createdAt: clock.getCurrentTime()});
        const tokens = await sessionService.startSession(user.id);
        response.json({...tokens, user, isNewUser});
    });

    router.post('/auth/refresh', async (request, response) => {
        response.json(await sessionService.refreshSession(request.body.refreshToken));
    });

    router.post('/auth/sign-out', async (request, response) => {
        await sessionService.endSession(request.body.refreshToken);
        response.status(204).end();
    });

    return router;
}

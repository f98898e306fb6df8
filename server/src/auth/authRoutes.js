import {Router} from 'express';
import {generateDisplayName} from '../account/displayName.js';
import {parseEmail} from './parseEmail.js';

export function createAuthRouter({codeService, sessionService, userRepository, clock}) {
    const router = Router();

    router.post('/auth/request-code', async (request, response) => {
        response.json(await codeService.sendCode({purpose: 'signIn', email: parseEmail(request.body.email), ipAddress: request.ip}));
    });

    router.post('/auth/verify', async (request, response) => {
        const email = parseEmail(request.body.email);
        await codeService.consumeCode({purpose: 'signIn', email, code: request.body.code});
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

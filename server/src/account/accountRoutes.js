import {Router} from 'express';
import {normalizeDisplayName} from './displayName.js';

export function createAccountRouter({userRepository, requireUser}) {
    const router = Router();

    router.get('/account', requireUser, (request, response) => {
        response.json(request.user);
    });

    router.patch('/account', requireUser, async (request, response) => {
        const displayName = normalizeDisplayName(request.body.displayName);
        await userRepository.updateDisplayName(request.user.id, displayName);
        response.json({...request.user, displayName});
    });

    router.delete('/account', requireUser, async (request, response) => {
        await userRepository.deleteUser(request.user.id);
        response.status(204).end();
    });

    return router;
}

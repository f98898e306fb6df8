import {Router} from 'express';
import {RECORD_TYPES} from './recordTypes.js';

export function createSyncRouter({syncService, requireUser}) {
    const router = Router();

    for (const [recordType, {path}] of Object.entries(RECORD_TYPES)) {
        router.get(path, requireUser, async (request, response) => {
            response.json(await syncService.listChanges(request.user.id, recordType, request.query.since));
        });

        router.put(path, requireUser, async (request, response) => {
            response.json(await syncService.applyMutation(request.user.id, recordType, request.body));
        });
    }

    router.delete('/rosters/:id', requireUser, async (request, response) => {
        response.json(await syncService.deleteRoster(request.user.id, request.params.id));
    });

    return router;
}

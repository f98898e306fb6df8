import {Router} from 'express';

export function createVisibilityRouter({visibilityService, requireUser}) {
    const router = Router();

    const createHandler = (changeVisibility) => async (request, response) => {
        response.json(await changeVisibility(request.user.id, request.params.id));
    };

    router.post('/rosters/:id/share', requireUser, createHandler(visibilityService.shareRoster));
    router.delete('/rosters/:id/share', requireUser, createHandler(visibilityService.stopSharingRoster));
    router.post('/rosters/:id/publish', requireUser, createHandler(visibilityService.publishRoster));
    router.post('/rosters/:id/unpublish', requireUser, createHandler(visibilityService.unpublishRoster));

    return router;
}

import {Router} from 'express';
import {ApiError} from '../ApiError.js';

export function createSharedRosterRouter({sharedRosterService}) {
    const router = Router();

    // A cached response would outlive "Unpublish" and "Stop sharing".
    router.get(['/rosters/public', '/r/:slug'], (_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
    });

    router.get('/rosters/public', async (request, response) => {
        response.json(await sharedRosterService.searchPublishedRosters(request.query.q, request.query.cursor));
    });

    router.get('/r/:slug', async (request, response) => {
        const roster = await sharedRosterService.findSharedRoster(request.params.slug);
        if (!roster) {
            throw new ApiError(404, 'roster_not_found', 'slug is unknown or revoked');
        }
        response.json(roster);
    });

    return router;
}

import {Router} from 'express';
import {isSharePageRequest} from '../pages/share/isSharePageRequest.js';
import {renderRosterPage} from '../pages/share/renderSharePage.js';

/** A cached response would outlive "Unpublish" and "Stop sharing". */
function preventCaching(_request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

export function createSharedRosterRouter({sharedRosterService, catalogService}) {
    const router = Router();

    router.get('/rosters/public', preventCaching, async (request, response) => {
        response.json(await sharedRosterService.searchPublishedRosters(request.query.q, request.query.cursor));
    });

    router.get('/r/:slug', preventCaching, async (request, response) => {
        const roster = await sharedRosterService.getSharedRoster(request.params.slug);
        if (isSharePageRequest(request)) {
            response.send(renderRosterPage(roster, await catalogService.getCatalogIndex(), `${request.protocol}://${request.host}`));
        } else {
            response.json(roster);
        }
    });

    return router;
}

import {Router} from 'express';
import {ApiError} from '../ApiError.js';
import {isDatabaseUnavailableError} from '../db/databaseErrors.js';
import {renderNotFoundPage, renderOutagePage, renderRosterPage} from '../sharePage/renderSharePage.js';

const LINK_PREVIEW_USER_AGENT = /bot|facebookexternalhit|whatsapp|preview/i;

/** JSON is the default, except for the crawlers of chat apps, which accept any type and need the page's preview tags. */
function isHtmlPreferred(request) {
    const isCrawler = LINK_PREVIEW_USER_AGENT.test(request.get('User-Agent') ?? '');
    return request.accepts(isCrawler ? ['html', 'json'] : ['json', 'html']) === 'html';
}

/** A cached response would outlive "Unpublish" and "Stop sharing". */
function preventCaching(_request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

function handlePageError(error, request, response, next) {
    if (isDatabaseUnavailableError(error) && isHtmlPreferred(request)) {
        response.status(503).send(renderOutagePage());
    } else {
        next(error);
    }
}

export function createSharedRosterRouter({sharedRosterService, catalogService}) {
    const router = Router();

    router.get('/rosters/public', preventCaching, async (request, response) => {
        response.json(await sharedRosterService.searchPublishedRosters(request.query.q, request.query.cursor));
    });

    async function sendPage(request, response, roster) {
        if (roster) {
            response.send(renderRosterPage(roster, await catalogService.getCatalogIndex(), `${request.protocol}://${request.host}`));
        } else {
            response.status(404).send(renderNotFoundPage());
        }
    }

    router.get('/r/:slug', preventCaching, async (request, response) => {
        const roster = await sharedRosterService.findSharedRoster(request.params.slug);
        if (isHtmlPreferred(request)) {
            await sendPage(request, response, roster);
        } else if (roster) {
            response.json(roster);
        } else {
            throw new ApiError(404, 'roster_not_found', 'slug is unknown or revoked');
        }
    });

    router.use('/r', handlePageError);

    return router;
}

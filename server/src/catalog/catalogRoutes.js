import {Router} from 'express';

function sendFullCatalog(request, response, {versionToken, bodiesByEncoding}) {
    const encoding = ['br', 'gzip'].find((candidate) => request.acceptsEncodings(candidate));
    if (encoding) {
        response.set('Content-Encoding', encoding);
    }
    response.set({'Cache-Control': 'no-cache', ETag: `W/"${versionToken}"`});
    response.vary('Accept-Encoding').type('json');
    response.send(bodiesByEncoding[encoding ?? 'identity']);
}

/** Answers `GET /catalog?since=0`. It has nothing to parse, validate or compress, so it is mounted before the middleware that does. */
export function createFirstDownloadHandler(catalogService) {
    return async function handleFirstDownload(request, response, next) {
        const {since = '0', versionToken} = request.query;
        if (since === '0' && versionToken === undefined) {
            sendFullCatalog(request, response, await catalogService.getFullResponse());
        } else {
            next();
        }
    };
}

export function createCatalogRouter(catalogService) {
    const router = Router();

    router.get('/catalog/version', async (_request, response) => {
        response.set('Cache-Control', 'no-cache').json(await catalogService.getVersion());
    });

    router.get('/catalog', async (request, response) => {
        const {since = 0, versionToken} = request.query;
        const changes = await catalogService.findChanges(Number(since), versionToken);
        if (changes) {
            response.set('Cache-Control', 'no-cache').json(changes);
        } else {
            sendFullCatalog(request, response, await catalogService.getFullResponse());
        }
    });

    return router;
}

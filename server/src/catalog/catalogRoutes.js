import {Router} from 'express';

function sendFullCatalog(request, response, {versionToken, bodiesByEncoding}) {
    const encoding = ['br', 'gzip'].find((candidate) => request.acceptsEncodings(candidate));
    if (encoding) {
        response.set('Content-Encoding', encoding);
    }
    // Without an explicit ETag, Express hashes the whole body on every request.
    response.set('ETag', `W/"${versionToken}"`);
    response.vary('Accept-Encoding').type('json');
    response.send(bodiesByEncoding[encoding ?? 'identity']);
}

export function createCatalogRouter(catalogService) {
    const router = Router();

    router.get('/catalog/version', async (_request, response) => {
        response.set('Cache-Control', 'no-cache').json(await catalogService.getVersion());
    });

    router.get('/catalog', async (request, response) => {
        const {since = 0, versionToken} = request.query;
        const changes = await catalogService.findChanges(Number(since), versionToken);
        response.set('Cache-Control', 'no-cache');
        if (changes) {
            response.json(changes);
        } else {
            sendFullCatalog(request, response, await catalogService.getFullResponse());
        }
    });

    return router;
}

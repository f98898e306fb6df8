import {fileURLToPath} from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** The validator refuses a method that openapi.yaml does not list. Node still omits the body from the response. */
function treatHeadAsGet(request, _response, next) {
    if (request.method === 'HEAD') {
        request.method = 'GET';
    }
    next();
}

export function createOpenApiValidator({isResponseValidationEnabled}) {
    const validators = OpenApiValidator.middleware({
        apiSpec: OPENAPI_PATH,
        $refParser: {mode: 'dereference'},
        fileUploader: false,
        // Chat apps append tracking parameters to share links.
        validateRequests: {allowUnknownQueryParameters: true},
        validateResponses: isResponseValidationEnabled,
        validateSecurity: false,
    });
    return [treatHeadAsGet, ...validators];
}

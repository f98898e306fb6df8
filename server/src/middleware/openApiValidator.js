import {fileURLToPath} from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

export function createOpenApiValidator({isResponseValidationEnabled}) {
    return OpenApiValidator.middleware({
        apiSpec: OPENAPI_PATH,
        $refParser: {mode: 'dereference'},
        fileUploader: false,
        // Chat apps append tracking parameters to share links.
        validateRequests: {allowUnknownQueryParameters: true},
        validateResponses: isResponseValidationEnabled,
        validateSecurity: false,
    });
}

import {ApiError} from '../ApiError.js';
import {isDatabaseUnavailableError} from '../db/databaseErrors.js';
import {isSharePageRequest} from '../pages/share/isSharePageRequest.js';
import {renderErrorPage} from '../pages/share/renderSharePage.js';

const ERROR_CODES_BY_STATUS = {404: 'not_found', 405: 'method_not_allowed', 415: 'unsupported_media_type'};

function convertToApiError(error) {
    if (error instanceof ApiError) {
        return error;
    }
    if (error.type === 'entity.too.large') {
        return new ApiError(413, 'body_too_large', `request body exceeds the limit of ${error.limit / 1024} KB`);
    }
    // Express, its body parser and the OpenAPI validator set `status` on the errors that a request causes.
    if (error.status >= 400 && error.status < 500) {
        // The validator's own message omits the name of an unknown field.
        const fieldMessages = error.errors?.map(({path, message}) => `${path}: ${message}`);
        return new ApiError(error.status, ERROR_CODES_BY_STATUS[error.status] ?? 'invalid_request', fieldMessages?.join('; ') ?? error.message);
    }
    if (isDatabaseUnavailableError(error)) {
        return new ApiError(503, 'service_unavailable', 'database is unavailable; retry the request');
    }
    return new ApiError(500, 'internal_error', 'internal server error');
}

export function handleUnknownRoute(request) {
    throw new ApiError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
}

function sendDefaultErrorBody({status, code, message, details}, request, response) {
    if (isSharePageRequest(request)) {
        response.send(renderErrorPage(status));
    } else {
        response.json({error: {code, message, details}});
    }
}

/** `sendErrorBody(apiError, request, response)` ends a response whose status is already set. */
export function createErrorHandler(logger, sendErrorBody = sendDefaultErrorBody) {
    return function handleError(error, request, response, next) {
        if (response.headersSent) {
            next(error);
            return;
        }
        const apiError = convertToApiError(error);
        if (apiError.status >= 500) {
            logger.error({requestId: request.id, error}, apiError.code);
        }
        sendErrorBody(apiError, request, response.status(apiError.status));
    };
}

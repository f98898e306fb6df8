import {ApiError} from 'core/api/ApiError';

/** `handlers` maps a route such as `GET /catalog` to a function of the request's options. Every other route is unreachable. */
export function createFakeApi(handlers = {}) {
    const baseUrl = 'https://rollcall.test';

    return {
        baseUrl,
        handlers,
        request: jest.fn(async (method, path, options = {}) => {
            const handleRequest = handlers[`${method} ${path}`];
            if (!handleRequest) {
                throw new ApiError({code: 'unreachable', message: `no fake handler for ${method} ${path}`});
            }
            return handleRequest(options);
        }),
        getImageUrl: (imagePath) => `${baseUrl}/images/${imagePath}`,
    };
}

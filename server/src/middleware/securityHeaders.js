import helmet from 'helmet';

export function createSecurityHeaders({imageBaseUrl}) {
    return helmet({
        contentSecurityPolicy: {
            directives: {
                imgSrc: imageBaseUrl ? ["'self'", new URL(imageBaseUrl).origin] : ["'self'"],
                scriptSrc: ["'none'"],
                // The share page must also load over plain HTTP on a local network.
                upgradeInsecureRequests: null,
            },
        },
    });
}

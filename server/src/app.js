import compression from 'compression';
import express from 'express';
import {createAppLinkRouter} from './appLinks/appLinkRoutes.js';
import {createCodeService} from './auth/codeService.js';
import {createFirstDownloadHandler} from './catalog/catalogRoutes.js';
import {createCatalogService} from './catalog/catalogService.js';
import {createImageRouter} from './catalog/imageRoutes.js';
import {createApiRouters} from './createApiRouters.js';
import {createErrorHandler, handleUnknownRoute} from './middleware/errorHandler.js';
import {createJsonBodyParser} from './middleware/jsonBodyParser.js';
import {createOpenApiValidator} from './middleware/openApiValidator.js';
import {createRequestLogger} from './middleware/requestLogger.js';
import {createSecurityHeaders} from './middleware/securityHeaders.js';
import {createAccountDeletionRouter} from './pages/accountDeletion/accountDeletionRoutes.js';
import {createAssetRouter} from './pages/assetRoutes.js';
import {createPrivacyPageHandler} from './pages/privacy/privacyPage.js';

export function createApp({repositories, mailer, generateCode, clock, config, logger}) {
    const catalogService = createCatalogService(repositories.catalog);
    const codeService = createCodeService({
        codeRepository: repositories.codes,
        rateLimitRepository: repositories.rateLimits,
        mailer,
        generateCode,
        clock,
        config,
        logger,
    });

    const app = express();
    app.set('trust proxy', config.trustedProxyCount);
    // Responses are uncacheable or tiny, except the catalog and static files, which set their own ETag.
    app.disable('etag');

    app.use(createRequestLogger(logger));
    app.use(createSecurityHeaders(config));

    app.get('/catalog', createFirstDownloadHandler(catalogService));

    app.use(compression());
    app.use('/assets', createAssetRouter());
    app.use(createImageRouter(config));
    app.use('/.well-known', createAppLinkRouter(config));
    app.get('/privacy', createPrivacyPageHandler(config));
    app.use('/delete-account', createAccountDeletionRouter({codeService, userRepository: repositories.users, config, logger}));

    app.use(createJsonBodyParser());
    app.use(createOpenApiValidator(config));
    app.use(createApiRouters({repositories, catalogService, codeService, clock}));

    app.use(handleUnknownRoute);
    app.use(createErrorHandler(logger));
    return app;
}

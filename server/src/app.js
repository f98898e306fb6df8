import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createHealthRouter} from './health/healthRouter.js';
import {handleError, handleUnknownRoute} from './middleware/errorHandler.js';
import {createOpenApiValidator} from './middleware/openApiValidator.js';
import {createRequestLogger} from './middleware/requestLogger.js';

export function createApp({repositories, config, logger}) {
    const app = express();
    app.set('trust proxy', config.trustedProxyCount);

    app.use(createRequestLogger(logger));
    app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));
    app.use(compression());
    app.use(express.json({limit: '256kb'}));
    app.use(createOpenApiValidator(config));

    app.use(createHealthRouter({healthRepository: repositories.health}));

    app.use(handleUnknownRoute);
    app.use(handleError);
    return app;
}

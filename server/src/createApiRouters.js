import {createAccountRouter} from './account/accountRoutes.js';
import {createAuthenticationMiddleware} from './auth/authentication.js';
import {createAuthRouter} from './auth/authRoutes.js';
import {createSessionService} from './auth/sessionService.js';
import {createCatalogRouter} from './catalog/catalogRoutes.js';
import {createHealthRouter} from './health/healthRoutes.js';
import {createReportRouter} from './sharing/reportRoutes.js';
import {createReportService} from './sharing/reportService.js';
import {createSharedRosterRouter} from './sharing/sharedRosterRoutes.js';
import {createSharedRosterService} from './sharing/sharedRosterService.js';
import {createVisibilityRouter} from './sharing/visibilityRoutes.js';
import {createVisibilityService} from './sharing/visibilityService.js';
import {createSyncRouter} from './sync/syncRoutes.js';
import {createSyncService} from './sync/syncService.js';

/** Builds each feature's services, and returns the routers of the operations in openapi.yaml. */
export function createApiRouters({repositories, catalogService, codeService, clock}) {
    const sessionService = createSessionService({sessionRepository: repositories.sessions, clock});
    const syncService = createSyncService({recordRepository: repositories.records, catalogService, clock});
    const visibilityService = createVisibilityService({recordRepository: repositories.records, catalogService, clock});
    const sharedRosterService = createSharedRosterService({sharedRosterRepository: repositories.sharedRosters, catalogService});
    const reportService = createReportService({reportRepository: repositories.reports, rateLimitRepository: repositories.rateLimits, clock});
    const requireUser = createAuthenticationMiddleware(sessionService);

    return [
        createCatalogRouter(catalogService),
        createSharedRosterRouter({sharedRosterService, catalogService}),
        createReportRouter(reportService),
        createAuthRouter({codeService, sessionService, userRepository: repositories.users, clock}),
        createAccountRouter({userRepository: repositories.users, requireUser}),
        createSyncRouter({syncService, requireUser}),
        createVisibilityRouter({visibilityService, requireUser}),
        createHealthRouter({healthRepository: repositories.health}),
    ];
}

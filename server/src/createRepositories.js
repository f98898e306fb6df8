import {createUserRepository} from './account/userRepository.js';
import {createCodeRepository} from './auth/codeRepository.js';
import {createRateLimitRepository} from './auth/rateLimitRepository.js';
import {createSessionRepository} from './auth/sessionRepository.js';
import {createCatalogRepository} from './catalog/catalogRepository.js';
import {createHealthRepository} from './health/healthRepository.js';
import {createReportRepository} from './sharing/reportRepository.js';
import {createSharedRosterRepository} from './sharing/sharedRosterRepository.js';
import {createRecordRepository} from './sync/recordRepository.js';

/** Creates the PostgreSQL implementation of every repository that `createApp` needs. */
export function createRepositories(database) {
    return {
        catalog: createCatalogRepository(database),
        codes: createCodeRepository(database),
        health: createHealthRepository(database),
        rateLimits: createRateLimitRepository(database),
        records: createRecordRepository(database),
        reports: createReportRepository(database),
        sessions: createSessionRepository(database),
        sharedRosters: createSharedRosterRepository(database),
        users: createUserRepository(database),
    };
}

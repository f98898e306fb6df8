import {RateLimiterMemory} from 'rate-limiter-flexible';
import {createInMemoryCatalogRepository} from './catalogRepository.js';
import {createInMemoryCodeRepository} from './codeRepository.js';
import {createInMemoryRecordRepository} from './recordRepository.js';
import {createInMemoryReportRepository} from './reportRepository.js';
import {createInMemorySessionRepository} from './sessionRepository.js';
import {createInMemorySharedRosterRepository} from './sharedRosterRepository.js';
import {createInMemoryUserRepository} from './userRepository.js';

/** Creates every repository that `createApp` needs without a database. An account holds its user and all that user's data. */
export function createInMemoryRepositories(catalogFile) {
    const accountsById = new Map();
    return {
        catalog: createInMemoryCatalogRepository(catalogFile),
        codes: createInMemoryCodeRepository(),
        health: {async checkConnection() {}},
        rateLimits: {createLimiter: (options) => new RateLimiterMemory(options)},
        records: createInMemoryRecordRepository(accountsById),
        reports: createInMemoryReportRepository(accountsById),
        sessions: createInMemorySessionRepository(accountsById),
        sharedRosters: createInMemorySharedRosterRepository(accountsById),
        users: createInMemoryUserRepository(accountsById),
    };
}

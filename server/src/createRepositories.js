import {createHealthRepository} from './health/healthRepository.js';

/** Creates the PostgreSQL implementation of every repository that `createApp` needs. */
export function createRepositories(database) {
    return {
        health: createHealthRepository(database),
    };
}

import {createInMemoryRepositories} from 'server/dev/inMemory/createInMemoryRepositories';
import {createCatalogService} from 'server/src/catalog/catalogService';
import {RECORD_TYPES} from 'server/src/sync/recordTypes';
import {createSyncService} from 'server/src/sync/syncService';
import {buildCatalogFile} from 'server/test/support/catalogBuilders';
import {buildUser} from '../builders/userData';

function copyThroughJson(value) {
    return JSON.parse(JSON.stringify(value));
}

/** Runs the server's sync service for one user on in-memory repositories. `handlers` exposes it as routes of a fake API. */
export async function createSimulatedServer() {
    let timeMs = Date.parse('2026-01-01T00:00:00Z');
    const clock = {getCurrentTime: () => new Date(timeMs)};
    const repositories = createInMemoryRepositories(buildCatalogFile());
    const {email, displayName} = buildUser();
    const {user} = await repositories.users.findOrCreateUser({email, displayName, createdAt: clock.getCurrentTime()});
    const catalogService = createCatalogService(repositories.catalog);
    // The first catalog load uses the thread pool. After it, every request completes within microtasks, which makes a run deterministic.
    await catalogService.getCatalogIndex();
    const syncService = createSyncService({recordRepository: repositories.records, catalogService, clock});

    const conflictsByCopyId = new Map();

    async function applyMutation(recordType, mutation) {
        const response = copyThroughJson(await syncService.applyMutation(user.id, recordType, copyThroughJson(mutation)));
        if (response.conflictCopy && !conflictsByCopyId.has(response.conflictCopy.id)) {
            conflictsByCopyId.set(response.conflictCopy.id, response);
        }
        return response;
    }

    const handlers = {'GET /account': () => copyThroughJson(user)};
    for (const [recordType, {path}] of Object.entries(RECORD_TYPES)) {
        handlers[`GET ${path}`] = ({params}) => syncService.listChanges(user.id, recordType, params.query.since).then(copyThroughJson);
        handlers[`PUT ${path}`] = ({body}) => applyMutation(recordType, body);
    }

    return {
        user: copyThroughJson(user),
        handlers,
        getTimeMs: () => timeMs,
        advanceTime: (durationMs) => (timeMs += durationMs),
        /** Returns `{record, conflictCopy}` for each conflict, as they were when the copy was made. */
        getConflicts: () => [...conflictsByCopyId.values()],
        async listLiveRecords(recordType) {
            const {records} = await syncService.listChanges(user.id, recordType);
            return records.filter((record) => record.content !== null);
        },
    };
}

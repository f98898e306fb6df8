import {buildPushResponse, buildUser} from '../builders/userData';
import {createFakeApi} from './createFakeApi';

/** A fake API that accepts every write and has nothing to pull. `handlers` adds or replaces routes. */
export function createFakeSyncApi(handlers) {
    const syncHandlers = ['/rosters', '/custom-cards', '/owned'].flatMap((path) => [
        [`GET ${path}`, ({params}) => ({records: [], cursor: params.query.since, hasMore: false})],
        [`PUT ${path}`, ({body}) => buildPushResponse(body)],
    ]);
    return createFakeApi({...Object.fromEntries(syncHandlers), 'GET /account': () => buildUser(), ...handlers});
}

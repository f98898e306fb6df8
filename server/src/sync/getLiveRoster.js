import {ApiError} from '../ApiError.js';
import {ROSTER} from './recordTypes.js';

/** Rejects with a 404 if the owner of `store` has no such roster, or has deleted it. */
export async function getLiveRoster(store, rosterId) {
    const [roster] = await store.findRecords(ROSTER, [rosterId]);
    if (!roster?.content) {
        throw new ApiError(404, 'roster_not_found', `roster ${rosterId} does not exist`);
    }
    return roster;
}

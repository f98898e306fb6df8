import {ApiError} from '../ApiError.js';
import {getLiveRoster} from '../sync/getLiveRoster.js';
import {PRIVATE_ROSTER_FIELDS, ROSTER} from '../sync/recordTypes.js';
import {generateShareSlug} from './shareSlug.js';
import {updateListing} from './updateListings.js';

/** Rejects with a 403 for a roster that the operator has taken down. */
async function createShareSlug(store, rosterId) {
    if (await store.isTakenDown(rosterId)) {
        throw new ApiError(403, 'roster_taken_down', `roster ${rosterId} was taken down and cannot be shared again`);
    }
    return generateShareSlug();
}

/** The owner's sharing actions. Each is idempotent and resolves with the roster record. */
export function createVisibilityService({recordRepository, catalogService, clock}) {
    /** Saves the `{visibility, shareSlug}` that `getFields` returns. `contentRevision` is kept, so that no pending edit conflicts with the change. */
    function changeVisibility(ownerId, rosterId, getFields) {
        return recordRepository.runOwnerTransaction(ownerId, async (store) => {
            const roster = await getLiveRoster(store, rosterId);
            const {visibility, shareSlug} = await getFields(roster, store);
            if (visibility === roster.visibility) {
                return roster;
            }
            if (roster.visibility === 'public') {
                await store.deleteListing(rosterId);
            }
            const updatedRoster = {...roster, visibility, shareSlug, revision: await store.allocateRevision(clock.getCurrentTime())};
            await store.saveRecord(ROSTER, updatedRoster);
            return updatedRoster;
        });
    }

    return {
        shareRoster: (ownerId, rosterId) =>
            changeVisibility(ownerId, rosterId, async (roster, store) =>
                roster.visibility === 'private' ? {visibility: 'link', shareSlug: await createShareSlug(store, rosterId)} : roster,
            ),

        stopSharingRoster: (ownerId, rosterId) => changeVisibility(ownerId, rosterId, () => PRIVATE_ROSTER_FIELDS),

        async publishRoster(ownerId, rosterId) {
            const catalog = await catalogService.getCatalogIndex();
            return changeVisibility(ownerId, rosterId, async (roster, store) => {
                const {status, problems} = await updateListing(store, roster, catalog);
                if (status !== 'valid') {
                    throw new ApiError(422, 'roster_invalid', `roster ${rosterId} is ${status}; only a valid roster can be published`, {problems});
                }
                return {visibility: 'public', shareSlug: roster.shareSlug ?? (await createShareSlug(store, rosterId))};
            });
        },

        unpublishRoster: (ownerId, rosterId) =>
            changeVisibility(ownerId, rosterId, (roster) => (roster.visibility === 'public' ? {...roster, visibility: 'link'} : roster)),
    };
}

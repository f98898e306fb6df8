import {validateRoster} from '../../domain/rosterValidation.js';
import {CUSTOM_CARD, ROSTER} from '../sync/recordTypes.js';
import {getCustomCardIds, indexCustomCards} from './customCardReferences.js';
import {getRosterSearchTerms} from './searchTerms.js';

async function findCustomCardsById(store, roster) {
    return indexCustomCards(await store.findRecords(CUSTOM_CARD, getCustomCardIds(roster.content)));
}

function saveListing(store, roster, customCardsById) {
    return store.saveListing(roster.id, getRosterSearchTerms(roster.content, customCardsById, store.ownerDisplayName));
}

/** Lists `roster` in Published if it is valid and removes it if not. Resolves with the result of `validateRoster`. */
export async function updateListing(store, roster, catalog) {
    const customCardsById = await findCustomCardsById(store, roster);
    const validation = validateRoster(roster.content, catalog, customCardsById);
    if (validation.status === 'valid') {
        await saveListing(store, roster, customCardsById);
    } else {
        await store.deleteListing(roster.id);
    }
    return validation;
}

/** Rewrites the search terms of the owner's listings with the current display name. It adds and removes no listing. */
export async function reindexListings(store) {
    for (const roster of await store.findListedRosters()) {
        await saveListing(store, roster, await findCustomCardsById(store, roster));
    }
}

/** Updates the listings that depend on `record`, which its owner has just written. */
export async function updateListingsAfterWrite(store, recordType, record, catalog) {
    if (recordType === CUSTOM_CARD) {
        for (const roster of await store.findPublicRostersWithCustomCard(record.id)) {
            await updateListing(store, roster, catalog);
        }
    } else if (recordType === ROSTER && record.visibility === 'public') {
        await updateListing(store, record, catalog);
    } else if (recordType === ROSTER && record.content === null) {
        await store.deleteListing(record.id);
    }
}

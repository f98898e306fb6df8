import {validateRoster} from '../../domain/rosterValidation.js';
import {CUSTOM_CARD, ROSTER} from '../sync/recordTypes.js';
import {getCustomCardIds, indexCustomCards} from './customCardReferences.js';
import {getRosterSearchTerms} from './searchTerms.js';

/** Lists `roster` in Published if it is valid and removes it if not. Resolves with the result of `validateRoster`. */
export async function updateListing(store, roster, catalog) {
    const customCardsById = indexCustomCards(await store.findRecords(CUSTOM_CARD, getCustomCardIds(roster.content)));
    const validation = validateRoster(roster.content, catalog, customCardsById);
    if (validation.status === 'valid') {
        await store.saveListing(roster.id, getRosterSearchTerms(roster.content, customCardsById));
    } else {
        await store.deleteListing(roster.id);
    }
    return validation;
}

/** Updates the listings that depend on `record`, which its owner has just written. */
export async function updateListingsAfterWrite(store, recordType, record, catalog) {
    if (recordType === CUSTOM_CARD) {
        for (const roster of await store.findPublicRostersWithCustomCard(record.id)) {
            await updateListing(store, roster, catalog);
        }
    } else if (recordType === ROSTER && record.visibility === 'public') {
        await updateListing(store, record, catalog);
    }
}

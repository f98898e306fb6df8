import uniq from 'lodash/uniq';
import {getEntryMiniatureIds, getItemBoxSetIds, getItemIndex} from 'core/collection/itemIndex';
import {getEntry} from './entries';
import {getRowsByIds} from './getRowsByIds';
import {sortByName} from './nameOrder';

function getEntriesByIds(catalog, type, ids) {
    return sortByName(uniq(ids).flatMap((id) => getEntry(catalog, type, id) ?? []));
}

export function getCharacterMiniatures(catalog, characterId) {
    return getEntriesByIds(catalog, 'miniature', getEntryMiniatureIds(getItemIndex(catalog), {type: 'character', id: characterId}));
}

export function getMiniatureCharacters(catalog, miniature) {
    return getEntriesByIds(catalog, 'character', miniature.characterIds);
}

export function getMiniatureBoxSets(catalog, miniature) {
    return getEntriesByIds(catalog, 'boxSet', getItemBoxSetIds(getItemIndex(catalog), 'miniature', miniature.id));
}

/** Returns the box sets that hold the card or a miniature of its character. */
export function getCardBoxSets(catalog, card) {
    const itemIndex = getItemIndex(catalog);
    const miniatureIds = getEntryMiniatureIds(itemIndex, {type: 'character', id: card.characterId});
    const miniatureBoxSetIds = miniatureIds.flatMap((miniatureId) => getItemBoxSetIds(itemIndex, 'miniature', miniatureId));

    return getEntriesByIds(catalog, 'boxSet', [...getItemBoxSetIds(itemIndex, 'card', card.id), ...miniatureBoxSetIds]);
}

/** Returns the entries in a box set, by entry type. The forms of a character count as one entry. */
export function getBoxSetContents(catalog, boxSet) {
    const cardEntries = sortByName(uniq(getRowsByIds(catalog.entriesByCardId, boxSet.cardIds)));

    return {
        character: cardEntries.filter(({type}) => type === 'character'),
        miniature: getEntriesByIds(catalog, 'miniature', boxSet.miniatureIds),
        tactic: cardEntries.filter(({type}) => type === 'tactic'),
        crisis: cardEntries.filter(({type}) => type === 'crisis'),
    };
}

/** Returns the entries of an affiliation. `members` excludes its leaders. */
export function getAffiliationContents(catalog, affiliationId) {
    const isAffiliated = (entry) => entry.affiliationIds.includes(affiliationId);
    const isLeader = (entry) => entry.ledAffiliationIds.includes(affiliationId);
    const characters = catalog.entriesByType.character.filter(isAffiliated);

    return {
        leaders: characters.filter(isLeader),
        members: characters.filter((entry) => !isLeader(entry)),
        tactics: catalog.entriesByType.tactic.filter(isAffiliated),
    };
}

import uniq from 'lodash/uniq';
import {sortEntries} from 'core/browse/sortEntries';
import {getEntry} from './entries';
import {getRowsByIds} from './getRowsByIds';

function getEntriesByIds(catalog, type, ids) {
    return sortEntries(uniq(ids).flatMap((id) => getEntry(catalog, type, id) ?? []));
}

function findEntries(catalog, type, predicate) {
    return sortEntries(catalog.entriesByType[type].filter(predicate));
}

export function getCharacterMiniatures(catalog, characterId) {
    return findEntries(catalog, 'miniature', ({row}) => row.characterIds.includes(characterId));
}

export function getMiniatureCharacters(catalog, miniature) {
    return getEntriesByIds(catalog, 'character', miniature.characterIds);
}

export function getMiniatureBoxSets(catalog, miniature) {
    return findEntries(catalog, 'boxSet', ({row}) => row.miniatureIds.includes(miniature.id));
}

/** Returns the box sets that hold the card or a miniature of its character. */
export function getCardBoxSets(catalog, card) {
    const miniatureIds = getCharacterMiniatures(catalog, card.characterId).map(({id}) => id);

    return findEntries(catalog, 'boxSet', ({row}) => row.cardIds.includes(card.id) || row.miniatureIds.some((id) => miniatureIds.includes(id)));
}

/** Returns the entries in a box set, by entry type. The forms of a character count as one entry. */
export function getBoxSetContents(catalog, boxSet) {
    const cardEntries = sortEntries(uniq(getRowsByIds(catalog.entriesByCardId, boxSet.cardIds)));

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
    const characters = findEntries(catalog, 'character', isAffiliated);

    return {
        leaders: characters.filter(isLeader),
        members: characters.filter((entry) => !isLeader(entry)),
        tactics: findEntries(catalog, 'tactic', isAffiliated),
    };
}

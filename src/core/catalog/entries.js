import uniq from 'lodash/uniq';
import {CRISIS_COLORS, getAffiliationColor, NO_AFFILIATION_COLOR} from 'server/domain/artColors';
import {getRowsByIds} from './getRowsByIds';
import {getLatestUpdatedAt} from './snapshot';

/**
 * The one shape that lists, search results and pickers show, whichever table the row comes from.
 *
 * @typedef {object} Entry
 * @property {string} key Unique across types.
 * @property {'character'|'tactic'|'crisis'|'miniature'|'boxSet'} type
 * @property {string} id
 * @property {string} name
 * @property {?string} cardId The card that the entry opens. Null for miniatures and box sets.
 * @property {object[]} cards The entry's own cards: one, or every form of a character.
 * @property {?string} imagePath
 * @property {string} color
 * @property {?number} threat
 * @property {object[]} affiliations For a tactic, the affiliations that it is restricted to.
 * @property {string[]} affiliationIds
 * @property {string[]} ledAffiliationIds
 * @property {string} updatedAt
 * @property {object} row
 */

export const ENTRY_TYPES = ['character', 'tactic', 'crisis', 'miniature', 'boxSet'];

export function getEntryKey(type, id) {
    return `${type}:${id}`;
}

/** @returns {Entry} */
export function createEntry(type, row, fields) {
    return {
        key: getEntryKey(type, row.id),
        type,
        id: row.id,
        name: row.name,
        cardId: null,
        cards: [],
        imagePath: row.imagePath ?? null,
        color: NO_AFFILIATION_COLOR,
        threat: row.threat ?? null,
        affiliations: [],
        affiliationIds: [],
        ledAffiliationIds: [],
        updatedAt: row.updatedAt,
        row,
        ...fields,
    };
}

/** Returns the `affiliations`, `affiliationIds` and `color` of an entry. */
export function getAffiliationFields(affiliationIds, {affiliationsById}) {
    const affiliations = getRowsByIds(affiliationsById, affiliationIds);
    return {affiliations, affiliationIds: affiliations.map(({id}) => id), color: getAffiliationColor(affiliations[0])};
}

export function createCharacterEntry(character, tables) {
    const cards = getRowsByIds(tables.cardsById, character.cardIds);
    const ledAffiliationIds = tables.ledAffiliationIdsByCharacterId.get(character.id) ?? [];

    return createEntry('character', character, {
        cardId: cards[0]?.id ?? null,
        cards,
        imagePath: cards[0]?.imagePath ?? null,
        ledAffiliationIds,
        updatedAt: getLatestUpdatedAt([character, ...cards]),
        ...getAffiliationFields(uniq([...character.affiliationIds, ...ledAffiliationIds]), tables),
    });
}

/** Creates the entry of a tactic or crisis card. */
export function createCardEntry(card, tables) {
    const cardFields = {cardId: card.id, cards: [card]};

    return card.kind === 'tactic'
        ? createEntry('tactic', card, {...cardFields, ...getAffiliationFields(card.restrictionAffiliationIds, tables)})
        : createEntry('crisis', card, {...cardFields, color: CRISIS_COLORS[card.kind]});
}

/** A miniature has no image of its own, so it shows the main card of its first character. */
export function createMiniatureEntry(miniature, tables) {
    const characters = getRowsByIds(tables.charactersById, miniature.characterIds);

    return createEntry('miniature', miniature, {
        imagePath: tables.cardsById.get(characters[0]?.cardIds[0])?.imagePath ?? null,
        ...getAffiliationFields(getMiniatureAffiliationIds([miniature], tables), tables),
    });
}

export function createBoxSetEntry(boxSet, tables) {
    const miniatures = getRowsByIds(tables.miniaturesById, boxSet.miniatureIds);
    return createEntry('boxSet', boxSet, getAffiliationFields(getMiniatureAffiliationIds(miniatures, tables), tables));
}

function getMiniatureAffiliationIds(miniatures, {charactersById}) {
    const characters = miniatures.flatMap(({characterIds}) => getRowsByIds(charactersById, characterIds));
    return uniq(characters.flatMap(({affiliationIds}) => affiliationIds));
}

/** @returns {Entry|undefined} */
export function getEntry(catalog, type, id) {
    return catalog.entriesByKey.get(getEntryKey(type, id));
}

/**
 * @typedef {object} RosterReference
 * @property {'characters'|'tactics'|'secure'|'extract'} section
 * @property {string} id A character id, a custom card id or a card id.
 * @property {boolean} isCustom
 */

/** A crisis of unknown kind is listed under `secure`, so that it stays visible and removable. */
function getCrisisSection(cardId, catalog) {
    const card = catalog.cardsById.get(cardId) ?? catalog.retiredCardsById.get(cardId);
    return card?.kind === 'crisis_extract' ? 'extract' : 'secure';
}

/**
 * Flattens the three id arrays of `content`.
 * @returns {RosterReference[]}
 */
export function listRosterReferences(content, catalog) {
    return [
        ...content.characterRefs.map(({id, custom}) => ({section: 'characters', id, isCustom: custom})),
        ...content.tacticCardIds.map((id) => ({section: 'tactics', id, isCustom: false})),
        ...content.crisisCardIds.map((id) => ({section: getCrisisSection(id, catalog), id, isCustom: false})),
    ];
}

/** Returns a string that is equal for references to the same card. */
export function getReferenceKey({section, id, isCustom}) {
    return `${isCustom ? 'custom' : section}:${id}`;
}

/** Returns the catalog card ids behind `reference`, main card first. A custom card has none. */
export function getReferenceCardIds({section, id, isCustom}, catalog) {
    if (isCustom) {
        return [];
    }
    return section === 'characters' ? (catalog.charactersById.get(id)?.cardIds ?? []) : [id];
}

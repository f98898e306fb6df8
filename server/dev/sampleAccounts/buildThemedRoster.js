import {getRosterFormat} from '../../domain/rosterFormats.js';

function rotateList(values, offset) {
    const startIndex = offset % values.length;
    return [...values.slice(startIndex), ...values.slice(0, startIndex)];
}

function takeIds(rows, count) {
    return [...new Set(rows.map((row) => row.id))].slice(0, count);
}

/** Builds valid roster content from one affiliation, filled up with its ally's characters. `offset` varies the common tactics and the crises. */
export function buildThemedRoster({name, affiliationId, allyId, formatId = null}, catalog, offset = 0) {
    const format = getRosterFormat(formatId, catalog);
    const excludedCardIds = [...format.bannedCardIds, ...format.restrictedCardIds];
    const listCards = (kind) => [...catalog.cardsById.values()].filter((card) => card.kind === kind && !excludedCardIds.includes(card.id));
    const listMembers = (id) => [...catalog.charactersById.values()].filter((character) => character.affiliationIds.includes(id));

    const leaders = catalog.affiliationsById.get(affiliationId).leaderIds.map((id) => catalog.charactersById.get(id));
    const characters = [...leaders, ...rotateList(listMembers(affiliationId), offset), ...listMembers(allyId)];
    const ownTactics = listCards('tactic').filter((card) => card.restrictionAffiliationIds.includes(affiliationId));
    const commonTactics = listCards('tactic').filter((card) => card.restrictionAffiliationIds.length === 0);

    return {
        name,
        affiliationId,
        formatId,
        characterRefs: takeIds(characters, format.maxCharacterCount).map((id) => ({id, custom: false})),
        tacticCardIds: takeIds([...ownTactics, ...rotateList(commonTactics, offset)], format.maxTacticCount),
        crisisCardIds: [
            ...takeIds(rotateList(listCards('crisis_secure'), offset), format.secureCrisisCount),
            ...takeIds(rotateList(listCards('crisis_extract'), offset), format.extractCrisisCount),
        ],
        catalogVersion: catalog.version,
    };
}

import isEqual from 'lodash/isEqual';

/**
 * Returns the `content` of a player's copy of a shared roster, and the `newCustomCards` that it refers to.
 * A custom card gets a new id unless `ownCustomCards` holds an identical one, so a second copy duplicates no card.
 */
export function copySharedRoster({content, customCards}, ownCustomCards, createId) {
    const copyIdsBySourceId = new Map();
    const newCustomCards = [];

    for (const customCard of customCards) {
        const usedIds = [...copyIdsBySourceId.values()];
        const identicalCard = ownCustomCards.find((ownCard) => !usedIds.includes(ownCard.id) && isEqual(ownCard.content, customCard.content));
        const id = identicalCard?.id ?? createId();
        copyIdsBySourceId.set(customCard.id, id);
        if (!identicalCard) {
            newCustomCards.push({id, content: customCard.content});
        }
    }

    const characterRefs = content.characterRefs.map(({id, custom}) => ({id: custom ? (copyIdsBySourceId.get(id) ?? id) : id, custom}));
    return {content: {...content, characterRefs}, newCustomCards};
}

import {createCardEntry, createCharacterEntry, createEntry, getEntry, getEntryKey} from './entries';

function getCharacterEntry(catalog, card) {
    const retiredCharacter = catalog.retiredCharactersById.get(card.characterId);
    const currentEntry = catalog.entriesByCardId.get(card.id) ?? getEntry(catalog, 'character', card.characterId);

    return currentEntry ?? (retiredCharacter ? createCharacterEntry(retiredCharacter, catalog) : createEntry('character', card));
}

/** Returns a current or retired card, or undefined. */
export function findCard(catalog, cardId) {
    return catalog.cardsById.get(cardId) ?? catalog.retiredCardsById.get(cardId);
}

/**
 * Returns the entry that shows and opens exactly this current or retired card.
 * For a stat card it is the character's entry with the name and image of that form.
 */
export function getCardEntry(catalog, card) {
    if (card.kind !== 'stat') {
        return catalog.entriesByCardId.get(card.id) ?? createCardEntry(card, catalog);
    }

    return {...getCharacterEntry(catalog, card), key: getEntryKey('card', card.id), name: card.name, cardId: card.id, cards: [card], imagePath: card.imagePath};
}

/** Returns the cards of the character that `card` belongs to, main card first. Any other card is its own only form. */
export function getCardForms(catalog, card) {
    return catalog.entriesByCardId.get(card.id)?.cards ?? [card];
}

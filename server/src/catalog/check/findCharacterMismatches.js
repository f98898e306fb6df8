function findCharacterProblems(character, cardsById) {
    const location = {table: 'characters', id: character.id};
    const [mainCardId] = character.cardIds;
    const mainCard = cardsById.get(mainCardId);
    const problems = character.cardIds
        .filter((cardId) => cardsById.has(cardId) && cardsById.get(cardId).kind !== 'stat')
        .map((cardId) => ({...location, field: 'cardIds', message: `references "${cardId}", which is not a stat card`}));

    if (mainCardId === undefined) {
        problems.push({...location, field: 'cardIds', message: 'is empty, so the character has no stat card'});
    }
    if (mainCard?.kind === 'stat' && mainCard.threat !== null && mainCard.threat !== character.threat) {
        problems.push({...location, field: 'threat', message: `is ${character.threat}, but its main card "${mainCardId}" has threat ${mainCard.threat}`});
    }
    return problems;
}

/** Finds disagreements between a character and its stat cards, which each store the threat and the link to the other. */
export function findCharacterMismatches({characters, cards}) {
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    const charactersById = new Map(characters.map((character) => [character.id, character]));
    const unlistedCards = cards.filter(
        ({id, kind, characterId}) => kind === 'stat' && charactersById.has(characterId) && !charactersById.get(characterId).cardIds.includes(id),
    );
    return [
        ...characters.flatMap((character) => findCharacterProblems(character, cardsById)),
        ...unlistedCards.map(({id, characterId}) => ({
            table: 'cards',
            id,
            field: 'characterId',
            message: `is "${characterId}", whose cardIds do not include this card`,
        })),
    ];
}

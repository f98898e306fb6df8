import {buildAbility, buildCatalog, buildCharacter, buildStatCard} from 'test/builders/catalog';
import {findMatchingPassage} from '../findMatchingPassage';

const [entry] = buildCatalog({
    characters: [buildCharacter({name: 'Linden', alterEgo: 'Ida Marrow', cardIds: ['stat-linden', 'stat-great-oak']})],
    cards: [
        buildStatCard({
            name: 'Linden',
            abilities: [
                buildAbility({name: 'Branch', text: 'Push the target, then use Take Root.'}),
                buildAbility({name: 'Take Root', text: 'Heal 1 and defend.'}),
            ],
        }),
        buildStatCard({id: 'stat-great-oak', name: 'Great Oak', abilities: [buildAbility({name: 'Timber'})]}),
    ],
}).entries;

describe('findMatchingPassage', () => {
    it.each([
        ['the name', 'lind', 'Linden'],
        ['a misspelled name', 'lindin', 'Linden'],
        ['the name for a type and a threat', 'character 4', 'Linden'],
        ['the ability beside a type', 'character heal', 'Take Root'],
        ['the alter ego', 'marrow', 'Ida Marrow'],
        ['the ability with that name before one that mentions it', 'take root', 'Take Root'],
        ['the ability whose text matches', 'push', 'Branch'],
        ['the ability, when a short word is only inside the name', 'de', 'Take Root'],
        ['the ability that has the words that the name lacks', 'linden heal', 'Take Root'],
        ['the ability with the longest word when the words are in several', 'heal target', 'Branch'],
    ])('returns %s', (_description, queryText, expectedTitle) => {
        expect(findMatchingPassage(entry, queryText).title).toBe(expectedTitle);
    });

    it('returns the alter ego that follows a name typed without its space', () => {
        const [oldFang] = buildCatalog({characters: [buildCharacter({name: 'Old Fang', alterEgo: 'Ida Marrow'})]}).entries;

        expect(findMatchingPassage(oldFang, 'oldfang marrow').title).toBe('Ida Marrow');
    });

    it('names the card of the form that has the ability', () => {
        expect(findMatchingPassage(entry, 'timber').cardId).toBe('stat-great-oak');
    });
});

import {buildAbility, buildCatalog, buildCharacter, buildTacticCard} from 'test/builders/catalog';
import {findCharactersNamedByTactic, findTacticsNamingCharacter} from '../characterMentions';
import {getEntry} from '../entries';

function isCometNamedBy(tacticFields) {
    const characters = [buildCharacter({name: 'Kid Comet'}), buildCharacter({name: 'Comet', alterEgo: 'Dara O’Neil'})];
    const catalog = buildCatalog({characters, cards: [buildTacticCard(tacticFields)]});

    return findTacticsNamingCharacter(catalog, getEntry(catalog, 'character', 'comet')).length === 1;
}

describe('findTacticsNamingCharacter', () => {
    it.each(['**Comet** may play this card.', 'During Comet’s activation.', "An allied **Dara** O'Neil."])('finds the character in %p', (text) => {
        expect(isCometNamedBy({text})).toBe(true);
    });

    it('finds the character in an ability that the tactic grants', () => {
        expect(isCometNamedBy({stats: {timing: 'active', abilities: [buildAbility({text: 'Place Comet.'})]}})).toBe(true);
    });

    it('ignores a longer name of another character', () => {
        expect(isCometNamedBy({text: 'Kid Comet may play this card.'})).toBe(false);
    });

    it('ignores the name used as a common noun', () => {
        expect(isCometNamedBy({text: 'Place a comet token.'})).toBe(false);
    });

    it('ignores the name inside the name of a tactic', () => {
        expect(isCometNamedBy({name: 'Ride the Comet', text: 'Discard Ride the Comet.'})).toBe(false);
    });
});

describe('findCharactersNamedByTactic', () => {
    function findNamedIds(characters, text) {
        return findCharactersNamedByTactic(buildCatalog({characters}), buildTacticCard({text})).map(({id}) => id);
    }

    it('finds every character with a named alter ego once', () => {
        const characters = ['Meteor', 'Comet'].map((name) => buildCharacter({name, alterEgo: 'Dara Vale'}));

        expect(findNamedIds(characters, 'Dara Vale may play this. Place Dara Vale.')).toEqual(['comet', 'meteor']);
    });

    it('finds a name whose article is lowercase inside a sentence', () => {
        expect(findNamedIds([buildCharacter({name: 'The Auditor'})], 'Choose the Auditor.')).toEqual(['the-auditor']);
    });
});

import {buildBrowseTables} from 'test/builders/browse';
import {buildAffiliation, buildCatalog, buildCharacter, buildCrisisCard, buildTacticCard} from 'test/builders/catalog';
import {searchEntries} from '../searchEntries';

const {entries, entriesByType} = buildCatalog(buildBrowseTables());
const characters = entriesByType.character;

function findNames(searchedEntries, queryText) {
    return searchEntries(searchedEntries, queryText).map(({name}) => name);
}

describe('searchEntries', () => {
    it('returns the matching entries, best first', () => {
        expect(findNames(characters, 'storm')).toEqual(['Stormcaller', 'Old Fang']);
    });

    it('returns the same array for a blank query', () => {
        expect(searchEntries(characters, ' ')).toBe(characters);
    });
});

describe('searchEntries by threat, type or affiliation', () => {
    it.each(['threat 3', 'Threat: 3', '3 threat', '3-threats', '3t', 't3'])('lists the characters of %j', (queryText) => {
        expect(findNames(entries, queryText)).toEqual(['Kestrel', 'Old Fang']);
    });

    it.each([
        ['an affiliation', 'wildkin', ['Kestrel', 'Old Fang']],
        ['an affiliation and a threat', 'skywatch 3', ['Kestrel']],
        ['an unfinished affiliation', 'threat 3 skyw', ['Kestrel']],
        ['an affiliation and a type', 'skywatch tactics', ['Air Cover']],
        ['an affiliation and a keyword', 'wildkin stealth', ['Kestrel']],
        ['an affiliation and a word of the text', 'wildkin token', ['Old Fang']],
        ['a timing', 'reactive tactic cards', ['Back Door', 'Weather the Storm']],
        ['a kind of crisis and a threat limit', 'extract 17', ['Vault Breach']],
        ['a name and a type', 'storm crisis', ['Ion Storm']],
        ['a name and a threat', 'storm 4', ['Stormcaller']],
    ])('matches %s', (_description, queryText, expectedNames) => {
        expect(findNames(entries, queryText)).toEqual(expectedNames);
    });

    it('does not match a threat by its first digit', () => {
        expect(findNames(buildCatalog({cards: [buildCrisisCard({threat: 20})]}).entries, 'secure 2')).toEqual([]);
    });

    it('does not read a number beside a word of the text as a threat', () => {
        expect(findNames(entries, 'range 3')).toEqual([]);
    });

    it('leaves out the texts that have the words scattered', () => {
        const catalog = buildCatalog({characters: [buildCharacter({threat: 3})], cards: [buildTacticCard({text: 'Add 3 dice for each threat.'})]});

        expect(findNames(catalog.entries, 'threat 3')).toEqual(['Stormcaller']);
    });

    describe('with two affiliations', () => {
        const catalog = buildCatalog({
            affiliations: [buildAffiliation({name: 'Wildkin', leaderIds: ['old-fang']}), buildAffiliation({name: 'Far Orbit', leaderIds: ['kestrel']})],
            characters: [buildCharacter({name: 'Old Fang', threat: 3, affiliationIds: ['far-orbit']}), buildCharacter({name: 'Kestrel'})],
        });

        it('lists its own leader before a member that leads the other', () => {
            expect(findNames(catalog.entries, 'far orbit leaders')).toEqual(['Kestrel', 'Old Fang']);
        });

        it('matches the initials of one', () => {
            expect(findNames(catalog.entries, 'fo 3')).toEqual(['Old Fang']);
        });
    });
});

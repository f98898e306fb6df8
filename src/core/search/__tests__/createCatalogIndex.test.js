import {
    buildAbility,
    buildAffiliation,
    buildBoxSet,
    buildCatalog,
    buildCharacter,
    buildCrisisCard,
    buildErrata,
    buildMiniature,
    buildSide,
    buildStatCard,
    buildTacticCard,
} from 'test/builders/catalog';
import {createCatalogIndex} from '../createCatalogIndex';
import {filterByQuery} from '../searchItems';

const index = createCatalogIndex(
    buildCatalog({
        affiliations: [buildAffiliation({name: 'Skywatch'})],
        characters: [buildCharacter({name: 'Linden', alterEgo: 'Ida Marrow', cardIds: ['stat-linden', 'stat-great-oak']})],
        cards: [
            buildStatCard({
                name: 'Linden',
                sides: [buildSide({keywords: ['Immunity [Stun]']})],
                abilities: [buildAbility({name: 'Take Root', text: 'It cannot be pushed.'})],
            }),
            buildStatCard({id: 'stat-great-oak', name: 'Great Oak', characterId: 'linden'}),
            buildTacticCard({name: 'Air Cover', text: 'Spend 2 {power}.'}),
            buildCrisisCard({name: 'Blackout', stats: {setup: 'Place four pylons.', scoring: 'Score each relay.'}}),
        ],
        errata: [buildErrata({id: 'first', cardId: 'stat-linden', summary: 'Stamina raised'}), buildErrata({cardId: 'stat-retired', summary: 'Orphaned'})],
        miniatures: [buildMiniature({name: 'Sapling'})],
        boxSets: [buildBoxSet({name: 'Core Set', sku: 'HC-01'})],
    }),
);

describe('createCatalogIndex', () => {
    it.each([
        ['an alter ego', 'ida marrow', 'character:linden'],
        ['the name of another form', 'great oak', 'character:linden'],
        ['an ability name', 'take root', 'character:linden'],
        ['ability text', 'pushed', 'character:linden'],
        ['a keyword with its parameter', 'immunity stun', 'character:linden'],
        ['a symbol in tactic text', 'power', 'tactic:tactic-air-cover'],
        ['crisis setup', 'pylons', 'crisis:crisis-blackout'],
        ['crisis scoring', 'relay', 'crisis:crisis-blackout'],
        ['a miniature', 'sapling', 'miniature:miniature-sapling'],
        ['a SKU', 'hc01', 'boxSet:box-core-set'],
        ['an affiliation', 'skywatch', 'affiliation:skywatch'],
        ['errata by card name and summary', 'linden stamina', 'errata:first'],
        ['errata by card name and the word "errata"', 'linden errata', 'errata:first'],
    ])('covers %s', (_description, queryText, expectedKey) => {
        expect(filterByQuery(index, queryText).map(({key}) => key)).toEqual([expectedKey]);
    });

    it('leaves out errata whose card does not exist', () => {
        expect(filterByQuery(index, 'orphaned')).toEqual([]);
    });
});

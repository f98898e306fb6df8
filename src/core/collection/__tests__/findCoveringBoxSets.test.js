import {buildBoxSet, buildCatalog, buildTacticCard} from 'test/builders/catalog';
import {buildCollectionTables} from 'test/builders/collection';
import {findCoveringBoxSets} from '../findCoveringBoxSets';

/** Returns the names of the covered entries by box set name, and the names of the uncovered ones. */
function coverCards(cardIds, tableOverrides) {
    const catalog = buildCatalog(buildCollectionTables(tableOverrides));
    const entries = cardIds.map((cardId) => catalog.entriesByCardId.get(cardId));
    const {covers, uncoveredEntries} = findCoveringBoxSets(entries, catalog);

    return {covers: covers.map((cover) => [cover.boxSet.name, cover.entries.map(({name}) => name)]), uncoveredNames: uncoveredEntries.map(({name}) => name)};
}

describe('findCoveringBoxSets', () => {
    it('chooses the one box set that holds everything', () => {
        expect(coverCards(['tactic-air-cover', 'stat-kestrel']).covers).toEqual([['Skywatch Pack', ['Air Cover', 'Kestrel']]]);
    });

    it('lists the box set that adds the most first', () => {
        expect(coverCards(['stat-old-fang', 'stat-stormcaller', 'crisis-blackout']).covers).toEqual([
            ['Core Set', ['Stormcaller', 'Blackout']],
            ['Fang Pack', ['Old Fang']],
        ]);
    });

    it('reports a card that no box set holds', () => {
        expect(coverCards(['tactic-plan-b'])).toEqual({covers: [], uncoveredNames: ['Plan B']});
    });

    it('prefers the box sets with the miniatures to a card pack that reprints both cards', () => {
        const boxSets = [...buildCollectionTables().boxSets, buildBoxSet({name: 'Card Pack', cardIds: ['stat-kestrel', 'stat-old-fang']})];

        expect(coverCards(['stat-kestrel', 'stat-old-fang'], {boxSets}).covers.map(([name]) => name)).toEqual(['Skywatch Pack', 'Fang Pack']);
    });

    it('offers a card pack for a character without a miniature', () => {
        const boxSets = [buildBoxSet({name: 'Card Pack', cardIds: ['stat-kestrel']})];

        expect(coverCards(['stat-kestrel'], {boxSets}).covers).toEqual([['Card Pack', ['Kestrel']]]);
    });

    it('prefers the smaller of two box sets that add the same', () => {
        const boxSets = [
            buildBoxSet({name: 'Army Box', miniatureIds: ['miniature-kestrel', 'miniature-old-fang']}),
            buildBoxSet({name: 'Blister', miniatureIds: ['miniature-kestrel']}),
        ];

        expect(coverCards(['stat-kestrel'], {boxSets}).covers).toEqual([['Blister', ['Kestrel']]]);
    });

    it('drops a box set that later choices make redundant', () => {
        const cards = ['a', 'b', 'c', 'd'].map((id) => buildTacticCard({id, name: id}));
        const boxSets = Object.entries({First: ['a', 'b'], Second: ['a', 'c'], Third: ['b', 'd'], 'Unused 1': ['c'], 'Unused 2': ['d']}).map(
            ([name, cardIds]) => buildBoxSet({name, cardIds}),
        );

        expect(coverCards(['a', 'b', 'c', 'd'], {cards, boxSets}).covers.map(([name]) => name)).toEqual(['Second', 'Third']);
    });
});

import {buildAffiliation, buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {deriveOwnership} from '../ownership';
import {getBoxSetProgress, listAffiliationProgress, summarizeCollection} from '../progress';

const catalog = buildCatalog(buildCollectionTables());

describe('summarizeCollection', () => {
    it('counts each owned item once, however many copies there are', () => {
        const ownership = deriveOwnership([buildOwnedItem('box', 'box-core-set', 2), buildOwnedItem('box', 'box-skywatch-pack')], catalog);

        expect(summarizeCollection(ownership, catalog)).toEqual([
            {itemType: 'box', ownedCount: 2, totalCount: 3},
            {itemType: 'miniature', ownedCount: 2, totalCount: 3},
            {itemType: 'card', ownedCount: 4, totalCount: 6},
        ]);
    });
});

describe('getBoxSetProgress', () => {
    it('counts the items that are owned through other box sets or individually', () => {
        const ownership = deriveOwnership([buildOwnedItem('box', 'box-core-set'), buildOwnedItem('miniature', 'miniature-kestrel')], catalog);

        expect(getBoxSetProgress(ownership, catalog, catalog.boxSetsById.get('box-skywatch-pack'))).toEqual({ownedCount: 2, totalCount: 3});
    });
});

describe('listAffiliationProgress', () => {
    it('counts the characters and the tactics of an affiliation', () => {
        const [skywatch] = listAffiliationProgress(deriveOwnership([buildOwnedItem('box', 'box-core-set')], catalog), catalog);

        expect(skywatch).toMatchObject({characters: {ownedCount: 1, totalCount: 2}, tactics: {ownedCount: 1, totalCount: 1}, percentage: 66});
    });

    it('lists the most complete affiliation first', () => {
        const rows = listAffiliationProgress(deriveOwnership([buildOwnedItem('box', 'box-fang-pack')], catalog), catalog);

        expect(rows.map(({affiliation}) => affiliation.name)).toEqual(['Wildkin', 'Skywatch']);
    });

    it('gives an affiliation without cards 0 percent', () => {
        const emptyCatalog = buildCatalog({affiliations: [buildAffiliation()]});

        expect(listAffiliationProgress(deriveOwnership([], emptyCatalog), emptyCatalog)[0].percentage).toBe(0);
    });
});

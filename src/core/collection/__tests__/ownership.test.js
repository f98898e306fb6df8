import {getEntry} from 'core/catalog/entries';
import {createCustomEntry} from 'core/customCard/customEntries';
import {buildBoxSet, buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {buildCustomCard} from 'test/builders/customCard';
import {countOwnedItems, deriveOwnership, getItemOwnership, isEntryOwned} from '../ownership';

const catalog = buildCatalog(buildCollectionTables());
const AIR_COVER = {itemType: 'card', itemId: 'tactic-air-cover'};

function getAirCoverOwnership(ownedItems, ownershipCatalog = catalog) {
    return getItemOwnership(deriveOwnership(ownedItems, ownershipCatalog), AIR_COVER);
}

function listOwnedKeys(ownedItems) {
    const ownership = deriveOwnership(ownedItems, catalog);
    return catalog.entries.filter((entry) => isEntryOwned(ownership, entry)).map(({key}) => key);
}

describe('deriveOwnership', () => {
    it('names the box set that an item comes from', () => {
        expect(getAirCoverOwnership([buildOwnedItem('box', 'box-core-set')])).toEqual({quantity: 1, boxedQuantity: 1, boxSetIds: ['box-core-set']});
    });

    it('adds up the copies from every box set and the individual mark', () => {
        const ownedItems = [
            buildOwnedItem('box', 'box-core-set', 2),
            buildOwnedItem('box', 'box-skywatch-pack'),
            buildOwnedItem('card', 'tactic-air-cover', 4),
        ];

        expect(getAirCoverOwnership(ownedItems)).toEqual({quantity: 7, boxedQuantity: 3, boxSetIds: ['box-core-set', 'box-skywatch-pack']});
    });

    it('keeps an individually marked card when its box set is unchecked', () => {
        const ownedItems = [buildOwnedItem('box', 'box-core-set', 0), buildOwnedItem('card', 'tactic-air-cover')];

        expect(getAirCoverOwnership(ownedItems)).toEqual({quantity: 1, boxedQuantity: 0, boxSetIds: []});
    });

    it('keeps a card that another owned box set holds', () => {
        const ownedItems = [buildOwnedItem('box', 'box-core-set', 0), buildOwnedItem('box', 'box-skywatch-pack')];

        expect(getAirCoverOwnership(ownedItems).boxSetIds).toEqual(['box-skywatch-pack']);
    });

    it('counts an id that a box set lists twice as two copies', () => {
        const boxSets = [buildBoxSet({cardIds: ['tactic-air-cover', 'tactic-air-cover']})];

        const itemOwnership = getAirCoverOwnership([buildOwnedItem('box', 'box-core-set')], buildCatalog(buildCollectionTables({boxSets})));

        expect(itemOwnership).toEqual({quantity: 2, boxedQuantity: 2, boxSetIds: ['box-core-set']});
    });

    it('limits the total to 99', () => {
        const ownedItems = [buildOwnedItem('box', 'box-core-set', 60), buildOwnedItem('box', 'box-skywatch-pack', 60)];

        expect(getAirCoverOwnership(ownedItems)).toMatchObject({quantity: 99, boxedQuantity: 99});
    });

    it.each(['box', 'miniature', 'card'])('ignores a mark on a %s that left the catalog', (itemType) => {
        expect(countOwnedItems(deriveOwnership([buildOwnedItem(itemType, 'removed')], catalog), itemType)).toBe(0);
    });

    it('skips the dangling ids of a box set', () => {
        const boxSets = [buildBoxSet({miniatureIds: ['removed'], cardIds: ['removed', 'tactic-air-cover']})];

        const ownership = deriveOwnership([buildOwnedItem('box', 'box-core-set')], buildCatalog(buildCollectionTables({boxSets})));

        expect([countOwnedItems(ownership, 'miniature'), countOwnedItems(ownership, 'card')]).toEqual([0, 1]);
    });
});

describe('isEntryOwned', () => {
    it('accepts exactly a box set and its contents', () => {
        expect(listOwnedKeys([buildOwnedItem('box', 'box-skywatch-pack')])).toEqual([
            'character:kestrel',
            'tactic:tactic-air-cover',
            'miniature:miniature-kestrel',
            'boxSet:box-skywatch-pack',
        ]);
    });

    it('accepts a character whose card alone is owned', () => {
        expect(listOwnedKeys([buildOwnedItem('card', 'stat-kestrel')])).toEqual(['character:kestrel']);
    });

    it('accepts a character whose miniature alone is owned', () => {
        expect(listOwnedKeys([buildOwnedItem('miniature', 'miniature-kestrel')])).toEqual(['character:kestrel', 'miniature:miniature-kestrel']);
    });

    it('rejects a box set whose contents were all marked individually', () => {
        const ownership = deriveOwnership([buildOwnedItem('miniature', 'miniature-old-fang'), buildOwnedItem('card', 'stat-old-fang')], catalog);

        expect(isEntryOwned(ownership, getEntry(catalog, 'boxSet', 'box-fang-pack'))).toBe(false);
    });

    it('accepts a custom card', () => {
        expect(isEntryOwned(deriveOwnership([], catalog), createCustomEntry(buildCustomCard(), catalog))).toBe(true);
    });
});

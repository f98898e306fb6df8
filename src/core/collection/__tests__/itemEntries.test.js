import {buildCatalog, buildCharacter, buildStatCard} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {listItemEntries, matchesOwnershipFilter} from '../itemEntries';
import {deriveOwnership} from '../ownership';

const catalog = buildCatalog(buildCollectionTables());

const getNames = (entries) => entries.map(({name}) => name);

describe('listItemEntries', () => {
    it('orders box sets by name', () => {
        expect(getNames(listItemEntries(catalog, 'box'))).toEqual(['Core Set', 'Fang Pack', 'Skywatch Pack']);
    });

    it('lists each form of a character as its own card', () => {
        const twoFormCatalog = buildCatalog({
            characters: [buildCharacter({cardIds: ['stat-stormcaller', 'stat-tempest']})],
            cards: [buildStatCard({id: 'stat-tempest', name: 'Tempest', characterId: 'stormcaller'}), buildStatCard()],
        });

        expect(getNames(listItemEntries(twoFormCatalog, 'card'))).toEqual(['Stormcaller', 'Tempest']);
    });
});

describe('matchesOwnershipFilter', () => {
    it('treats a card as missing when only its miniature is owned', () => {
        const ownership = deriveOwnership([buildOwnedItem('miniature', 'miniature-kestrel')], catalog);

        const missingCards = listItemEntries(catalog, 'card').filter((entry) => matchesOwnershipFilter(entry, 'missing', ownership));

        expect(getNames(missingCards)).toContain('Kestrel');
    });
});

import {filterEntries} from 'core/browse/filters';
import {searchEntries} from 'core/search/searchEntries';
import {buildAbility, buildAffiliation, buildCatalog} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {createCustomEntry} from '../customEntries';

const catalog = buildCatalog({affiliations: [buildAffiliation({color: '#123456'})]});

describe('createCustomEntry', () => {
    it('takes the color of the first affiliation that the catalog still has', () => {
        const entry = createCustomEntry(buildCustomCard({affiliationIds: ['removed', 'skywatch']}), catalog);

        expect(entry).toMatchObject({affiliationIds: ['skywatch'], color: '#123456'});
    });

    it('is found by the name of an ability', () => {
        const entry = createCustomEntry(buildCustomCard({abilities: [buildAbility({name: 'Scrap Bite'})]}), catalog);

        expect(searchEntries([entry], 'scrap')).toEqual([entry]);
    });

    it('passes the filters that its threat and affiliation match', () => {
        const entry = createCustomEntry(buildCustomCard({threat: 6, affiliationIds: ['skywatch']}), catalog);
        const filters = [
            {facet: 'threat', value: 6},
            {facet: 'affiliation', value: 'skywatch'},
        ];

        expect(filterEntries([entry], filters)).toEqual([entry]);
    });
});

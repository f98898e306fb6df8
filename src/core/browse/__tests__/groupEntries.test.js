import {buildBrowseTables} from 'test/builders/browse';
import {buildCatalog} from 'test/builders/catalog';
import {NO_AFFILIATION} from '../facets';
import {groupByAffiliation} from '../groupEntries';

const {entriesByType, affiliationsById} = buildCatalog(buildBrowseTables());

function groupNames(filters) {
    return groupByAffiliation(entriesByType.character, affiliationsById, filters).map(({affiliationId, entries}) => [
        affiliationId,
        entries.map(({name}) => name),
    ]);
}

describe('groupByAffiliation', () => {
    it('lists an entry under each of its affiliations', () => {
        expect(groupNames([])).toEqual([
            ['skywatch', ['Kestrel', 'Stormcaller']],
            ['wildkin', ['Kestrel', 'Old Fang']],
            [NO_AFFILIATION, ['Élan']],
        ]);
    });

    it('has groups only for the filtered affiliations', () => {
        expect(groupNames([{facet: 'affiliation', value: 'wildkin'}])).toEqual([['wildkin', ['Kestrel', 'Old Fang']]]);
    });
});

import {buildBrowseTables} from 'test/builders/browse';
import {buildCatalog} from 'test/builders/catalog';
import {NO_AFFILIATION} from '../facets';
import {listFacetOptions} from '../listFacetOptions';

const {entries, entriesByType, affiliationsById} = buildCatalog(buildBrowseTables());

function listValues(facet, facetEntries) {
    return listFacetOptions(facet, facetEntries, affiliationsById).map(({value}) => value);
}

describe('listFacetOptions', () => {
    it('lists affiliations by name, then the option for none', () => {
        expect(listValues('affiliation', entries)).toEqual(['skywatch', 'wildkin', NO_AFFILIATION]);
    });

    it('lists the threats of characters without the limits of crises', () => {
        expect(listValues('threat', entries)).toEqual([2, 3, 4]);
    });

    it('lists the most common keyword first', () => {
        expect(listValues('keyword', entries)).toEqual(['Stealth', 'Immunity']);
    });

    it('lists only the card types of the given entries', () => {
        expect(listValues('cardType', entriesByType.tactic)).toEqual(['active', 'reactive']);
    });
});

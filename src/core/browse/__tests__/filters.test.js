import {buildBrowseTables} from 'test/builders/browse';
import {buildCatalog} from 'test/builders/catalog';
import {NO_AFFILIATION} from '../facets';
import {filterEntries, getApplicableFilters, OWNED_FILTER, toggleFilter} from '../filters';

const {entriesByType} = buildCatalog(buildBrowseTables());

function findNames(entryType, valuesByFacet, isEntryOwned) {
    const filters = Object.entries(valuesByFacet).flatMap(([facet, values]) => values.map((value) => ({facet, value})));
    return filterEntries(entriesByType[entryType], filters, isEntryOwned).map(({name}) => name);
}

describe('filterEntries', () => {
    it.each([
        ['characters by affiliation', 'character', {affiliation: ['wildkin']}, ['Kestrel', 'Old Fang']],
        ['characters with no affiliation', 'character', {affiliation: [NO_AFFILIATION]}, ['Élan']],
        ['characters by threat', 'character', {threat: [3]}, ['Kestrel', 'Old Fang']],
        ['characters by a keyword without its parameter', 'character', {keyword: ['Immunity']}, ['Stormcaller']],
        ['leaders', 'character', {leader: [true]}, ['Stormcaller']],
        ['tactics by their restriction', 'tactic', {affiliation: ['skywatch']}, ['Air Cover']],
        ['tactics by timing, including those of either timing', 'tactic', {cardType: ['reactive']}, ['Back Door', 'Weather the Storm']],
        ['crises by kind', 'crisis', {cardType: ['crisis_extract']}, ['Vault Breach']],
        ['crises by threat limit', 'crisis', {threatLimit: [18]}, ['Ion Storm']],
        ['box sets by the affiliations of their miniatures', 'boxSet', {affiliation: ['skywatch']}, ['Core Set']],
    ])('filters %s', (_description, entryType, valuesByFacet, expectedNames) => {
        expect(findNames(entryType, valuesByFacet)).toEqual(expectedNames);
    });

    it('accepts any selected value of one facet', () => {
        expect(findNames('character', {threat: [2, 4]})).toEqual(['Élan', 'Stormcaller']);
    });

    it('requires every filtered facet', () => {
        expect(findNames('character', {threat: [3], affiliation: ['skywatch']})).toEqual(['Kestrel']);
    });

    it('asks the caller which entries are owned', () => {
        expect(findNames('character', {owned: [true]}, ({id}) => id === 'kestrel')).toEqual(['Kestrel']);
    });
});

describe('getApplicableFilters', () => {
    it('drops a facet that the entry type does not have', () => {
        expect(getApplicableFilters([{facet: 'threat', value: 3}, OWNED_FILTER], 'tactic')).toEqual([OWNED_FILTER]);
    });

    it('drops a card type of another entry type', () => {
        expect(getApplicableFilters([{facet: 'cardType', value: 'reactive'}], 'crisis')).toEqual([]);
    });
});

describe('toggleFilter', () => {
    it('adds a filter that is not selected', () => {
        expect(toggleFilter([], OWNED_FILTER)).toEqual([OWNED_FILTER]);
    });

    it('removes an equal filter', () => {
        expect(toggleFilter([OWNED_FILTER], {...OWNED_FILTER})).toEqual([]);
    });
});

import {buildBrowseTables} from 'test/builders/browse';
import {buildCatalog} from 'test/builders/catalog';
import {filterEntries} from '../filters';
import {suggestFilterRemoval} from '../suggestFilterRemoval';

const characters = buildCatalog(buildBrowseTables()).entriesByType.character;

const LEADER = {facet: 'leader', value: true};
const THREAT_3 = {facet: 'threat', value: 3};

function countCharacters(filters) {
    return filterEntries(characters, filters).length;
}

describe('suggestFilterRemoval', () => {
    it('names the facet whose removal reveals the most matches', () => {
        expect(suggestFilterRemoval([THREAT_3, LEADER], countCharacters)).toEqual({removedFilters: [LEADER], hiddenCount: 2});
    });

    it('does not count the matches that are already visible', () => {
        expect(suggestFilterRemoval([LEADER], countCharacters).hiddenCount).toBe(3);
    });

    it('names every filter when removing one facet is not enough', () => {
        const filters = [
            {facet: 'threat', value: 9},
            {facet: 'keyword', value: 'Burrow'},
        ];

        expect(suggestFilterRemoval(filters, countCharacters)).toEqual({removedFilters: filters, hiddenCount: 4});
    });

    it('returns null when the filters hide nothing', () => {
        expect(suggestFilterRemoval([LEADER], () => 0)).toBeNull();
    });
});

import {buildBrowseTables} from 'test/builders/browse';
import {buildCatalog} from 'test/builders/catalog';
import {searchEntries} from '../searchEntries';

const characters = buildCatalog(buildBrowseTables()).entriesByType.character;

describe('searchEntries', () => {
    it('returns the matching entries, best first', () => {
        expect(searchEntries(characters, 'storm').map(({name}) => name)).toEqual(['Stormcaller', 'Old Fang']);
    });

    it('returns the same array for a blank query', () => {
        expect(searchEntries(characters, ' ')).toBe(characters);
    });
});

import {insertRecentSearch} from '../insertRecentSearch';

describe('insertRecentSearch', () => {
    it('puts the trimmed query first', () => {
        expect(insertRecentSearch(['burn'], ' storm ')).toEqual(['storm', 'burn']);
    });

    it('replaces another spelling of the same words', () => {
        expect(insertRecentSearch(['burn', 'ash walker'], 'Ash-Walker')).toEqual(['Ash-Walker', 'burn']);
    });

    it('drops the oldest of more than eight searches', () => {
        expect(insertRecentSearch([...'abcdefgh'], 'storm')).toEqual(['storm', ...'abcdefg']);
    });

    it.each([
        ['punctuation', '(('],
        ['a pasted passage', 'storm '.repeat(100)],
    ])('does not record %s', (_description, queryText) => {
        expect(insertRecentSearch(['burn'], queryText)).toEqual(['burn']);
    });
});

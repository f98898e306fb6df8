import {createSnippet} from '../createSnippet';

describe('createSnippet', () => {
    it('starts at a word shortly before the match', () => {
        const snippet = createSnippet('Once a round this character moves through the storm token.', 'storm');

        expect(snippet).toEqual({text: '…moves through the storm token.', ranges: [{start: 19, end: 24}]});
    });

    it('ends a long text at a word', () => {
        expect(createSnippet(`A storm ${'rages '.repeat(100)}`, 'storm').text).toMatch(/^A storm( rages){20}…$/);
    });

    it('replaces the punctuation at the end of a truncated text with the ellipsis', () => {
        expect(createSnippet(`A storm. ${'Roll. '.repeat(100)}`, 'storm').text).toMatch(/Roll…$/);
    });

    it('joins lines', () => {
        expect(createSnippet('A storm.\n\nIt ends.', 'storm').text).toBe('A storm. It ends.');
    });

    it('centers on the longest matching word', () => {
        expect(createSnippet('The target is pushed away and then suffers a hurricane.', 'hurricane the').text).toBe('…and then suffers a hurricane.');
    });

    it('does not mark a short word beside a longer match', () => {
        expect(createSnippet('A line at the edge of it.', 'line of sight').ranges).toEqual([{start: 2, end: 6}]);
    });

    it('returns the start of a text whose title has the query', () => {
        expect(createSnippet('A character cannot see through a storm.', 'storm', 'Storm Token').text).toBe('A character cannot see through a storm.');
    });

    it('returns the start of a text that has no match', () => {
        expect(createSnippet('Roll one die.', 'storm')).toEqual({text: 'Roll one die.', ranges: []});
    });
});

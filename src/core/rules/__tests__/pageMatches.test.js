import {buildParsedDocument} from 'test/builders/rules';
import {findNearestMatchIndex, findPageMatches, getPageQuery} from '../pageMatches';
import {splitTokensAtMatches} from '../splitTokensAtMatches';

function findHighlightedTexts(bodyMarkdown, queryText, overrides) {
    const parsedDocument = buildParsedDocument(bodyMarkdown, overrides);
    const matches = findPageMatches(parsedDocument, queryText);
    const getNodeMatches = (node) => matches.filter((match) => match.nodeKey === node.key);
    return parsedDocument.blocks
        .flatMap((block) => block.textNodes)
        .flatMap((node) => splitTokensAtMatches(node.tokens, getNodeMatches(node)))
        .flatMap((token) => token.segments)
        .flatMap((segment) => (segment.match ? segment.text : []));
}

describe('findPageMatches', () => {
    it.each([
        ['every occurrence', 'Cover gives cover.', 'cover', ['Cover', 'cover']],
        ['text with accents and punctuation', 'See Élan’s card.', 'elans', ['Élan’s']],
        ['a heading', '## Cover', 'cover', ['Cover']],
        ['a table cell', '| A |\n|---|\n| No cover |', 'cover', ['cover']],
        ['a nested list item', '- One\n  - In cover', 'cover', ['cover']],
        ['the text of a link but not its target', '[Take cover](attacks#cover)', 'cover', ['cover']],
        ['a phrase across formats', 'A **line** of *sight*.', 'line of sight', ['line', ' of ', 'sight']],
        ['a word across formats', '**Re**roll it.', 'reroll', ['Re', 'roll']],
        ['a phrase across a line break', 'line of\nsight', 'line of sight', ['line of sight']],
        ['a whole symbol by part of its name', 'Spend 2{power}.', '2 pow', ['2', '{power}']],
    ])('highlights %s', (_subject, bodyMarkdown, queryText, expectedTexts) => {
        expect(findHighlightedTexts(bodyMarkdown, queryText)).toEqual(expectedTexts);
    });

    it('highlights a phrase across the title and text of a step', () => {
        expect(findHighlightedTexts('1. **Choose** An attack.', 'choose an', {kind: 'cheatsheet'})).toEqual(['Choose ', 'An']);
    });

    it.each(['', '  ', '.*', '('])('has no match for the query %j', (queryText) => {
        expect(findHighlightedTexts('Roll (twice).', queryText)).toEqual([]);
    });
});

describe('findNearestMatchIndex', () => {
    const matches = [{blockIndex: 1}, {blockIndex: 4}];

    it('skips the matches above the block', () => {
        expect(findNearestMatchIndex(matches, 2)).toBe(1);
    });

    it('wraps around below the last match', () => {
        expect(findNearestMatchIndex(matches, 5)).toBe(0);
    });
});

describe('getPageQuery', () => {
    const [, section] = buildParsedDocument('## Cover\n\nA defender behind terrain.').sections;

    it.each([
        ['the query when it is a phrase of the section', 'behind terrain ', 'behind terrain'],
        ['the longest word when the words are scattered', 'cover defender', 'defender'],
        ['nothing for a typo', 'covre', ''],
    ])('returns %s', (_outcome, queryText, expectedQuery) => {
        expect(getPageQuery(section, queryText)).toBe(expectedQuery);
    });
});

import {findMatchRanges, findNameRanges, findPhraseRanges, indexText, splitByRanges} from '../matchRanges';

function sliceRanges(text, ranges) {
    return ranges.map(({start, end}) => text.slice(start, end));
}

describe('findMatchRanges', () => {
    it.each([
        ['the middle of a word', 'Firestorm', 'storm', ['storm']],
        ['an accent', 'Élan', 'el', ['Él']],
        ['a trailing combining accent', 'Cafe\u0301 Raid', 'cafe', ['Cafe\u0301']],
        ['dots', 'The R.O.O.K. flies', 'rook', ['R.O.O.K']],
        ['a phrase across a hyphen', 'Ash-Walker walks on ash', 'ash walk', ['Ash-Walk']],
        ['a word across a space', 'The Old Fang', 'oldfang', ['Old Fang']],
        ['reordered words', 'K’Tharr the Exile', 'exile ktharr', ['K’Tharr', 'Exile']],
        ['overlapping words as one range', 'Stormcaller', 'mcall storm', ['Stormcall']],
        ['a short word only where a word starts', 'Storm Orbit', 'or', ['Or']],
        ['text after a letter that folds to two', 'Weiß storm', 'storm', ['storm']],
        ['text after an emoji', '🔥 storm', 'storm', ['storm']],
        ['the rewritten form of a word', 'Doctor Quell’s Drone', 'drones quell', ['Quell', 'Drone']],
        ['only the subject of a question', 'Show the Burn token', 'how does burn work', ['Burn']],
        ['nothing for punctuation', 'Roll (again)', '(', []],
    ])('marks %s', (_description, text, queryText, expectedMatches) => {
        expect(sliceRanges(text, findMatchRanges(text, queryText))).toEqual(expectedMatches);
    });
});

describe('findNameRanges', () => {
    it('marks the initials that the query spells', () => {
        expect(sliceRanges('Ash-Walker Élan', findNameRanges('Ash-Walker Élan', 'awe'))).toEqual(['A', 'W', 'É']);
    });
});

describe('findPhraseRanges', () => {
    it('returns each occurrence of the phrase', () => {
        const text = 'Line of sight. No line-of-sight; a line\nof  sight.';

        expect(sliceRanges(text, findPhraseRanges(indexText(text), 'line of sight'))).toEqual(['Line of sight', 'line-of-sight', 'line\nof  sight']);
    });

    it('does not match reordered words', () => {
        expect(findPhraseRanges(indexText('line of sight'), 'sight line')).toEqual([]);
    });

    it('returns nothing for a blank query', () => {
        expect(findPhraseRanges(indexText('line of sight'), ' ')).toEqual([]);
    });
});

describe('splitByRanges', () => {
    it('alternates matching and other text, with no empty segment', () => {
        expect(splitByRanges('Stormcaller', [{start: 0, end: 5}])).toEqual([
            {text: 'Storm', start: 0, isMatch: true},
            {text: 'caller', start: 5, isMatch: false},
        ]);
    });
});

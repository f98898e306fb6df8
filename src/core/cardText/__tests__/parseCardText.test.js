import {convertToPlainText, parenthesizeTriggerSymbols, parseCardText, parseSymbols} from '../parseCardText';

describe('parseCardText', () => {
    it('splits text at bold spans and symbols', () => {
        expect(parseCardText('{wild} **Jolt**: gain 1')).toEqual([
            {type: 'symbol', text: 'wild', symbol: 'wild', isBold: false},
            {type: 'text', text: ' ', isBold: false},
            {type: 'text', text: 'Jolt', isBold: true},
            {type: 'text', text: ': gain 1', isBold: false},
        ]);
    });

    it('parses a symbol inside a bold span', () => {
        expect(parseCardText('**{hit}**')).toEqual([{type: 'symbol', text: 'hit', symbol: 'hit', isBold: true}]);
    });

    it('continues a bold span across a line break', () => {
        expect(parseCardText('**First\nSecond**')).toEqual([{type: 'text', text: 'First\nSecond', isBold: true}]);
    });

    it('ignores case and padding in a symbol name', () => {
        expect(parseCardText('{ Power }')).toMatchObject([{symbol: 'power'}]);
    });

    it.each(['2 ** 3', 'an open { brace', 'empty {} braces'])('keeps the unpaired markup of %p as text', (text) => {
        expect(parseCardText(text)).toEqual([{type: 'text', text, isBold: false}]);
    });

    it.each(['', null, undefined])('returns no tokens for %p', (text) => {
        expect(parseCardText(text)).toEqual([]);
    });
});

describe('parseSymbols', () => {
    it('leaves bold markup in the text', () => {
        expect(parseSymbols('**a** {hit}').map((token) => token.text)).toEqual(['**a** ', 'hit']);
    });
});

describe('parenthesizeTriggerSymbols', () => {
    it.each([
        ['Gain 1 {power}.\n{wild} The target gains Chill.', 'Gain 1 {power}.\n({wild}) The target gains Chill.'],
        ['{wild} {hit} **Jolt**: Push the target.', '({wild} {hit}) **Jolt**: Push the target.'],
    ])('encloses the symbols that start a line of %p', (text, expectedText) => {
        expect(parenthesizeTriggerSymbols(text)).toBe(expectedText);
    });

    it.each(['{energy} attacks roll 1 more die.', 'Roll a {hit} Hit.'])('ignores a symbol that is a word of the sentence %p', (text) => {
        expect(parenthesizeTriggerSymbols(text)).toBe(text);
    });
});

describe('convertToPlainText', () => {
    it('replaces markup with words', () => {
        expect(convertToPlainText('**Jolt**: gain 1 {power}.')).toBe('Jolt: gain 1 power.');
    });

    it('separates a symbol from an adjacent word or symbol', () => {
        expect(convertToPlainText('2{wild}{hit}x')).toBe('2 wild hit x');
    });

    it.each([
        ['Roll a {hit} Hit.', 'Roll a Hit.'],
        ['Suffer 1 Damage {damage}.', 'Suffer 1 Damage.'],
        ['Roll {hit} {hit}.', 'Roll hit hit.'],
        ['A superpower {power}', 'A superpower power'],
    ])('drops a symbol only beside its own word in %p', (text, expectedText) => {
        expect(convertToPlainText(text)).toBe(expectedText);
    });

    it('returns an empty string for null', () => {
        expect(convertToPlainText(null)).toBe('');
    });
});

import {bindNumbersToSymbols, splitIntoParagraphs} from '../paragraphs';
import {parseCardText} from '../parseCardText';

function parseParagraphs(text) {
    return splitIntoParagraphs(parseCardText(text));
}

describe('splitIntoParagraphs', () => {
    it.each(['One\nTwo', 'One\r\nTwo', '\nOne\n \n  Two\n'])('splits %p into two paragraphs', (text) => {
        expect(parseParagraphs(text)).toMatchObject([{tokens: [{text: 'One'}]}, {tokens: [{text: 'Two'}]}]);
    });

    it('keeps both lines of a bold span bold', () => {
        expect(parseParagraphs('**One\nTwo**')).toMatchObject([{tokens: [{isBold: true}]}, {tokens: [{isBold: true}]}]);
    });

    it('turns a bulleted line into a list item', () => {
        expect(parseParagraphs('Choose:\n• Move')).toMatchObject([{isListItem: false}, {isListItem: true, tokens: [{text: 'Move'}]}]);
    });
});

describe('bindNumbersToSymbols', () => {
    it('replaces only the spaces between a number and a symbol', () => {
        expect(bindNumbersToSymbols('Pay 2 {power} at {range} 3')).toBe('Pay 2\u00a0{power} at {range}\u00a03');
    });
});

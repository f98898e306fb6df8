import fc from 'fast-check';
import {diffCardText, markDifferentWords} from '../diffCardText';

const MARKERS_BY_CHANGE = {removed: ['[-', '-]'], added: ['[+', '+]'], unchanged: ['', '']};

function formatDiff(previousText, currentText) {
    return diffCardText(previousText, currentText)
        .map(({change, text}) => MARKERS_BY_CHANGE[change].join(text))
        .join('');
}

function removeSpaces(text) {
    return text.replaceAll(' ', '');
}

function joinTextWithout(tokens, excludedChange) {
    return tokens
        .filter((token) => token.change !== excludedChange)
        .map((token) => removeSpaces(token.text))
        .join('');
}

describe('diffCardText', () => {
    it('marks a replaced word', () => {
        expect(formatDiff('Roll 1 die', 'Roll 12 die')).toBe('Roll [-1-] [+12+] die');
    });

    it('leaves the punctuation after an added phrase unchanged', () => {
        expect(formatDiff('Push it.', 'Push it if it is near.')).toBe('Push it [+if it is near+].');
    });

    it('marks a rewritten phrase as one removal and one addition', () => {
        expect(formatDiff('Target any enemy model now', 'Target one allied hero now')).toBe('Target [-any enemy model-] [+one allied hero+] now');
    });

    it('joins changes across the no-break space between a number and its symbol', () => {
        expect(formatDiff('Gain 1 {hit} now', 'Gain 2\u00a0{wild} now')).toBe('Gain [-1\u00a0-][-hit-] [+2\u00a0+][+wild+] now');
    });

    it('keeps a changed symbol as a symbol', () => {
        expect(diffCardText('{hit}', '{wild}')).toMatchObject([
            {type: 'symbol', symbol: 'hit', change: 'removed'},
            {text: ' '},
            {type: 'symbol', symbol: 'wild', change: 'added'},
        ]);
    });

    it('keeps a change inside a bold span bold', () => {
        expect(diffCardText('**Power Phase**', '**Cleanup Phase**')).toContainEqual({type: 'text', text: 'Cleanup', isBold: true, change: 'added'});
    });

    it('uses the current formatting without marking it as a change', () => {
        expect(diffCardText('Jolt  now', '**Jolt\nnow**')).toEqual([{type: 'text', text: 'Jolt\nnow', isBold: true, change: 'unchanged'}]);
    });

    it('contains every word of both texts', () => {
        const sentences = fc.array(fc.constantFrom('gain', '1', '2', 'dice.', '(once)')).map((words) => words.join(' '));

        fc.assert(
            fc.property(sentences, sentences, (previousText, currentText) => {
                const tokens = diffCardText(previousText, currentText);

                expect([joinTextWithout(tokens, 'added'), joinTextWithout(tokens, 'removed')]).toEqual([previousText, currentText].map(removeSpaces));
            }),
        );
    });
});

describe('markDifferentWords', () => {
    it('marks the differing words without showing those of the compared text', () => {
        expect(markDifferentWords('Roll 3 dice', 'Roll 2 dice').map(({text, change}) => [text, change])).toEqual([
            ['Roll ', 'unchanged'],
            ['3', 'different'],
            [' dice', 'unchanged'],
        ]);
    });
});

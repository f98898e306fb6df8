import {diffArrays} from 'diff/lib/diff/array.js';
import {parseCardText} from './parseCardText';

const WORD_OR_SEPARATOR_PATTERN = /\s+|[.,:;!?()"“”]|[^\s.,:;!?()"“”]+/g;

function splitIntoWords(text) {
    return parseCardText(text).flatMap((token) =>
        token.type === 'text' ? token.text.match(WORD_OR_SEPARATOR_PATTERN).map((word) => ({...token, text: word})) : token,
    );
}

/** Bold and the kind of white space are formatting, so they do not count as a change of wording. */
function isSameWord(firstToken, secondToken) {
    return firstToken.type === secondToken.type && firstToken.text.trim() === secondToken.text.trim();
}

/** Merges changes that only white space separates, so that a rewritten phrase reads as one removal and one addition. */
function groupIntoHunks(parts) {
    const hunks = [{removed: [], added: [], unchanged: []}];

    parts.forEach((part, index) => {
        const hunk = hunks[hunks.length - 1];
        const isBetweenChanges = index > 0 && index < parts.length - 1;
        if (part.removed || part.added) {
            hunk[part.removed ? 'removed' : 'added'].push(...part.value);
        } else if (isBetweenChanges && part.value.every((token) => token.text === ' ')) {
            hunk.removed.push(...part.value);
            hunk.added.push(...part.value);
        } else {
            hunk.unchanged = part.value;
            hunks.push({removed: [], added: [], unchanged: []});
        }
    });

    return hunks;
}

function joinWords(words, change) {
    const tokens = [];

    for (const word of words) {
        const lastToken = tokens[tokens.length - 1];
        if (word.type === 'text' && lastToken?.type === 'text' && lastToken.isBold === word.isBold) {
            lastToken.text += word.text;
        } else {
            tokens.push({...word, change});
        }
    }

    return tokens;
}

/**
 * Compares two card texts word by word. A symbol counts as one word.
 * @returns {(import('./parseCardText').CardTextToken & {change: 'removed'|'added'|'unchanged'})[]}
 */
export function diffCardText(previousText, currentText) {
    const parts = diffArrays(splitIntoWords(previousText), splitIntoWords(currentText), {comparator: isSameWord});

    return groupIntoHunks(parts).flatMap((hunk) => ['removed', 'added', 'unchanged'].flatMap((change) => joinWords(hunk[change], change)));
}

/** Returns the tokens of `text`, with the change `different` on the words that `comparedText` lacks. */
export function markDifferentWords(text, comparedText) {
    return diffCardText(comparedText, text)
        .filter(({change}) => change !== 'removed')
        .map((token) => (token.change === 'added' ? {...token, change: 'different'} : token));
}

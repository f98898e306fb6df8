import {diffArrays} from 'diff/lib/diff/array.js';
import {parseCardText} from './parseCardText';

const WORD_OR_SEPARATOR_PATTERN = /\s+|[.,:;!?()"“”]|[^\s.,:;!?()"“”]+/g;
const INLINE_SPACE_PATTERN = /^[ \u00a0]$/;
const SEPARATOR = {type: 'text', text: ' ', isBold: false, change: 'unchanged'};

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
        } else if (isBetweenChanges && part.value.every((token) => INLINE_SPACE_PATTERN.test(token.text))) {
            hunk.removed.push(...part.value);
            hunk.added.push(...part.value);
        } else {
            hunk.unchanged = part.value;
            hunks.push({removed: [], added: [], unchanged: []});
        }
    });

    return hunks;
}

function diffWords(previousText, currentText) {
    return groupIntoHunks(diffArrays(splitIntoWords(previousText), splitIntoWords(currentText), {comparator: isSameWord}));
}

function isWhiteSpace(word) {
    return word.text.trim() === '';
}

/** Sets `change` on a run of words. White space at either end stays unchanged, so that a highlight covers only the words. */
function markWords(words, change) {
    return words.map((word, index) => ({...word, change: isWhiteSpace(word) && (index === 0 || index === words.length - 1) ? 'unchanged' : change}));
}

function joinWords(words) {
    const tokens = [];

    for (const word of words) {
        const lastToken = tokens[tokens.length - 1];
        if (word.type === 'text' && lastToken?.type === 'text' && lastToken.isBold === word.isBold && lastToken.change === word.change) {
            lastToken.text += word.text;
        } else {
            tokens.push({...word});
        }
    }

    return tokens;
}

/**
 * Compares two card texts word by word. A symbol counts as one word.
 * A space separates a removal from its replacement, so that 1 changed to 2 does not read as 12.
 *
 * @returns {(import('./parseCardText').CardTextToken & {change: 'removed'|'added'|'unchanged'})[]}
 */
export function diffCardText(previousText, currentText) {
    const words = diffWords(previousText, currentText).flatMap(({removed, added, unchanged}) => {
        const isSeparatorNeeded = [removed[removed.length - 1], added[0]].every((word) => word && !isWhiteSpace(word));
        return [
            ...markWords(removed, 'removed'),
            ...(isSeparatorNeeded ? [SEPARATOR] : []),
            ...markWords(added, 'added'),
            ...markWords(unchanged, 'unchanged'),
        ];
    });

    return joinWords(words);
}

/** Returns the tokens of `text`, with the change `different` on the words that `comparedText` lacks. */
export function markDifferentWords(text, comparedText) {
    return joinWords(diffWords(comparedText, text).flatMap(({added, unchanged}) => [...markWords(added, 'different'), ...markWords(unchanged, 'unchanged')]));
}

import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {rewriteWord} from './rewriteWord';
import {countPrefixTypos, countTypos, createTypoTerm} from './typoTerms';

/** Each unknown word costs a scan of the index, and a longer query is a pasted passage. */
const MAX_CORRECTED_WORD_COUNT = 8;

/** The words of names come first, so they win a tie. Players seldom mistype a first letter, so only words with that initial are compared. */
const getWordsByInitial = memoizeByIdentity((index) => {
    const texts = [...index.map(({names}) => names.spaced), ...index.map(({aliases, labels, tags}) => aliases.spaced + labels.spaced + tags)];
    return groupBy([...new Set(texts.join('').split(' '))], (word) => word.charAt(0));
});

function correctWord(index, word) {
    const rewrittenWord = rewriteWord(word);
    if (index.some(({content}) => content.includes(rewrittenWord) || (word !== rewrittenWord && content.includes(word)))) {
        return word;
    }
    const term = createTypoTerm(word);
    const candidates = (getWordsByInitial(index)[word[0]] ?? []).filter((candidate) => countPrefixTypos(term, candidate) < Infinity);
    return minBy(candidates, (candidate) => countTypos(term, candidate)) ?? word;
}

/** Replaces each of the normalized `words` that no record of `index` contains with the closest word of a name, alias, label or tag. */
export function correctSpelling(index, words) {
    return words.length > MAX_CORRECTED_WORD_COUNT ? words : words.map((word) => correctWord(index, word));
}

import {MINOR_WORDS} from './rewriteWord';

const QUESTION_WORDS = [
    'what',
    'whats',
    'how',
    'many',
    'when',
    'who',
    'which',
    'can',
    'do',
    'does',
    'is',
    'are',
    'has',
    'have',
    'work',
    'works',
    'mean',
    'means',
];
const CONNECTING_WORDS = [...MINOR_WORDS, 'a', 'an', 'i', 'my', 'to', 'for', 'with'];
const GENERIC_NOUNS = ['card', 'cards', 'rule', 'rules', 'stat', 'stats'];
const FILLER_WORDS = new Set([...QUESTION_WORDS, ...CONNECTING_WORDS, ...GENERIC_NOUNS]);

/** Returns the normalized `words` that name the subject of a query: "how does burn work" gives "burn". Without any, it returns all. */
export function removeFillerWords(words) {
    const subjectWords = words.filter((word) => !FILLER_WORDS.has(word));
    return subjectWords.length > 0 ? subjectWords : words;
}

/** Names are often typed with an added "the", with "and" for "&", or without their "of". */
export const MINOR_WORDS = new Set(['and', 'of', 'the']);

const REPLACEMENTS_BY_WORD = new Map([
    ['cpt', 'captain'],
    ['dr', 'doctor'],
    ['doctor', 'dr'],
    ['mr', 'mister'],
    ['mister', 'mr'],
    ['ms', 'miss'],
    ['miss', 'ms'],
]);

/** "threat 3", "threat limit 17", "t3" or "3 threat", which may be unfinished. */
const THREAT_PATTERN = /\b(?:threat ?(?:limit |level |value )?|t)(\d+)\b|\b(\d+) ?threa?t?\b/;

/** Plurals, then past tenses; the first matching pattern applies. Normalization has removed the apostrophe, so a possessive looks like a plural. */
const SUFFIX_RULES = [
    {pattern: /^(.{3,})ies$/, replacement: '$1y'},
    {pattern: /^(.{2,}(?:ch|sh|ss|x))es$/, replacement: '$1'},
    {pattern: /^(.{2,}[^s])s$/, replacement: '$1'},
    {pattern: /^(.{2,}([bgmnpt]))\2ed$/, replacement: '$1'},
    {pattern: /^(.{3,}[^ei])ed$/, replacement: '$1'},
];

/** Returns the other form that a normalized query word may have in the catalog, or `word` itself if it has none. A minor word becomes empty. */
export function rewriteWord(word) {
    if (MINOR_WORDS.has(word)) {
        return '';
    }
    const suffixRule = SUFFIX_RULES.find(({pattern}) => pattern.test(word));
    return suffixRule ? word.replace(suffixRule.pattern, suffixRule.replacement) : (REPLACEMENTS_BY_WORD.get(word) ?? word);
}

/** Applies `rewriteWord` to each of `words`, and writes a threat as the one word that `listEntryTags` gives it. */
export function rewriteWords(words) {
    return words.map(rewriteWord).join(' ').replace(THREAT_PATTERN, '$1$2t').split(' ').filter(Boolean);
}

/** An empty replacement drops the word: names are often typed with an added "the", or with "and" for "&". */
const REPLACEMENTS_BY_WORD = new Map([
    ['and', ''],
    ['the', ''],
    ['dr', 'doctor'],
    ['doctor', 'dr'],
    ['mr', 'mister'],
    ['mister', 'mr'],
]);

/** Plurals, then past tenses; the first matching pattern applies. Normalization has removed the apostrophe, so a possessive looks like a plural. */
const SUFFIX_RULES = [
    {pattern: /^(.{3,})ies$/, replacement: '$1y'},
    {pattern: /^(.{2,}(?:ch|sh|ss|x))es$/, replacement: '$1'},
    {pattern: /^(.{2,}[^s])s$/, replacement: '$1'},
    {pattern: /^(.{2,}([bgmnpt]))\2ed$/, replacement: '$1'},
    {pattern: /^(.{3,}[^ei])ed$/, replacement: '$1'},
];

/** Returns the other form that a normalized query word may have in the catalog, or `word` itself if it has none. */
export function rewriteWord(word) {
    const suffixRule = SUFFIX_RULES.find(({pattern}) => pattern.test(word));
    return suffixRule ? word.replace(suffixRule.pattern, suffixRule.replacement) : (REPLACEMENTS_BY_WORD.get(word) ?? word);
}

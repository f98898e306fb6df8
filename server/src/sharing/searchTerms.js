import deburr from 'lodash/deburr.js';

// A listing stores the prefixes of its name's words, and the ids of its affiliation and characters. Query words are resolved to
// ids through the current catalog, so a renamed character is found by its new name without rewriting any listing.

const WORD_PATTERN = /[\p{L}\p{N}]+|\p{Extended_Pictographic}|\p{Regional_Indicator}{2}/gu;
const MARK_PATTERN = /\p{M}/gu;

/** An apostrophe, or a dot after a single letter: "K’Tharr" and "R.O.O.K." are one word each. */
const INNER_PUNCTUATION_PATTERN = /['‘’]|(?<!\p{L}{2})\./gu;

function normalizeText(text) {
    return deburr(text.normalize('NFKD').replace(MARK_PATTERN, '')).toLowerCase();
}

function matchWords(normalizedText) {
    return normalizedText.match(WORD_PATTERN) ?? [];
}

function splitWords(normalizedText) {
    return matchWords(normalizedText.replace(INNER_PUNCTUATION_PATTERN, ''));
}

/** Returns the query words that find `name`. "Ash-Walker" gives every prefix of "ash", "walker" and "ashwalker". */
function getNamePrefixes(name) {
    const text = normalizeText(name);
    const compoundWords = text.split(/\s+/).map((compound) => matchWords(compound).join(''));
    const prefixes = new Set();
    for (const word of [...splitWords(text), ...matchWords(text), ...compoundWords]) {
        let prefix = '';
        for (const character of word) {
            prefix += character;
            prefixes.add(prefix);
        }
    }
    return [...prefixes];
}

const getCharacterTerm = (id) => `c:${id}`;
const getAffiliationTerm = (id) => `a:${id}`;

function buildTermsByPrefix(catalog) {
    const termsByPrefix = new Map();
    const addRows = (rows, getTerm) => {
        for (const {id, name} of rows) {
            for (const prefix of getNamePrefixes(name)) {
                termsByPrefix.set(prefix, [...(termsByPrefix.get(prefix) ?? []), getTerm(id)]);
            }
        }
    };
    addRows([...catalog.charactersById.values(), ...catalog.retiredCharactersById.values()], getCharacterTerm);
    addRows([...catalog.affiliationsById.values(), ...catalog.retiredAffiliationsById.values()], getAffiliationTerm);
    return termsByPrefix;
}

const termsByPrefixCache = new WeakMap();

function getTermsByPrefix(catalog) {
    if (!termsByPrefixCache.has(catalog)) {
        termsByPrefixCache.set(catalog, buildTermsByPrefix(catalog));
    }
    return termsByPrefixCache.get(catalog);
}

/** `customCardsById` holds the content of the roster's custom characters, which are found by name like the roster itself. */
export function getRosterSearchTerms({name, affiliationId, characterRefs}, customCardsById) {
    return [
        ...getNamePrefixes(name),
        ...(affiliationId ? [getAffiliationTerm(affiliationId)] : []),
        ...characterRefs.flatMap(({id, custom}) => (custom ? getNamePrefixes(customCardsById.get(id).name) : getCharacterTerm(id))),
    ];
}

/** Returns one group of terms for each word of `query`. A listing matches if it has a term from every group. */
export function getQueryTermGroups(query, catalog) {
    const termsByPrefix = getTermsByPrefix(catalog);
    return [...new Set(splitWords(normalizeText(query)))].map((word) => [word, ...(termsByPrefix.get(word) ?? [])]);
}

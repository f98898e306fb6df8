import {createPhraseIndex, findPhrases} from './phraseIndex';

/** Returns the spellings that link to a glossary term. */
export function getTermPhrases(glossaryTerm) {
    return [glossaryTerm.term, ...(glossaryTerm.aliases ?? [])];
}

/** Indexes terms and aliases. Terms come first, so a term wins over an identical alias of another term. */
export function createGlossaryIndex(glossaryTerms) {
    return createPhraseIndex([
        ...glossaryTerms.map(({id, term}) => ({phrase: term, value: id})),
        ...glossaryTerms.flatMap(({id, aliases}) => (aliases ?? []).map((alias) => ({phrase: alias, value: id}))),
    ]);
}

function splitTokenAtTerms(token, glossaryIndex, linkedTermIds) {
    const tokens = [];
    let offset = 0;

    for (const {start, end, value: termId} of findPhrases(token.text, glossaryIndex)) {
        if (!linkedTermIds.has(termId)) {
            linkedTermIds.add(termId);
            tokens.push({...token, text: token.text.slice(offset, start)}, {...token, type: 'term', text: token.text.slice(start, end), termId});
            offset = end;
        }
    }
    tokens.push({...token, text: token.text.slice(offset)});

    return tokens.filter(({text}) => text !== '');
}

/**
 * Turns the first mention of each glossary term into a term token.
 * @param {import('./parseCardText').CardTextToken[]} tokens
 * @param {Set<string>} [linkedTermIds] Terms to skip. Each linked term is added to it, so calls that share a set link a term once between them.
 */
export function linkGlossaryTerms(tokens, glossaryIndex, linkedTermIds = new Set()) {
    return tokens.flatMap((token) => (token.type === 'text' ? splitTokenAtTerms(token, glossaryIndex, linkedTermIds) : token));
}

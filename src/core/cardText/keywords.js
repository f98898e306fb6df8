import {findPhrases} from './phraseIndex';

/** Returns a keyword without its parameter: `Immunity [Stun]` gives `Immunity`. */
export function getKeywordBaseName(keyword) {
    return keyword.split('[')[0].trim();
}

/** Returns the id of the glossary term whose name or alias is the keyword's whole base name, or null. */
export function findKeywordTermId(keyword, glossaryIndex) {
    const baseName = getKeywordBaseName(keyword);

    return findPhrases(baseName, glossaryIndex).find(({start, end}) => end - start === baseName.length)?.value ?? null;
}

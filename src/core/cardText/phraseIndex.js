/** Digits and the letters of the alphabetic scripts. Hermes runs `\p{L}` over 10 times slower than a range. */
const WORD_CHARACTER_PATTERN = /[0-9A-Za-z\u00c0-\u1fff]/;
const WORD_PATTERN = new RegExp(`${WORD_CHARACTER_PATTERN.source}+`, 'g');

/** Unifies case, apostrophes and white space. The length is unchanged, so an index applies to the original text too. */
export function foldText(text) {
    return text
        .replace(/[‘’]/g, "'")
        .replace(/[\n\t\u00a0]/g, ' ')
        .replace(/İ/g, 'i')
        .toLowerCase();
}

/**
 * Indexes phrases by their first word, longest first.
 * @param {{phrase: string, value: *}[]} phrases
 */
export function createPhraseIndex(phrases) {
    const candidatesByFirstWord = new Map();
    const candidates = phrases.map(({phrase, value}) => ({foldedPhrase: foldText(phrase.trim()), value}));

    for (const candidate of candidates.sort((first, second) => second.foldedPhrase.length - first.foldedPhrase.length)) {
        const [firstWord] = listPhraseWords(candidate.foldedPhrase);
        if (firstWord) {
            const firstWordOffset = candidate.foldedPhrase.indexOf(firstWord);
            candidatesByFirstWord.set(firstWord, [...(candidatesByFirstWord.get(firstWord) ?? []), {...candidate, firstWordOffset}]);
        }
    }

    return candidatesByFirstWord;
}

function matchCandidates(foldedText, wordIndex, candidates) {
    for (const {foldedPhrase, firstWordOffset, value} of candidates) {
        const start = wordIndex - firstWordOffset;
        const end = start + foldedPhrase.length;
        if (foldedText.startsWith(foldedPhrase, start) && !WORD_CHARACTER_PATTERN.test(foldedText.charAt(end))) {
            return {start, end, value};
        }
    }

    return null;
}

/**
 * Finds the indexed phrases as whole words, in any case. Matches never overlap, and the longest one at a position wins.
 * @returns {{start: number, end: number, value: *}[]}
 */
export function findPhrases(text, phraseIndex) {
    const foldedText = foldText(text);
    const matches = [];
    let previousEnd = 0;

    // `matchAll` compiles a copy of the pattern on each call, which is slow on Hermes.
    for (let wordMatch = WORD_PATTERN.exec(foldedText); wordMatch; wordMatch = WORD_PATTERN.exec(foldedText)) {
        const candidates = phraseIndex.get(wordMatch[0]);
        const match = candidates && wordMatch.index >= previousEnd && matchCandidates(foldedText, wordMatch.index, candidates);
        if (match) {
            matches.push(match);
            previousEnd = match.end;
        }
    }

    return matches;
}

export function listPhraseWords(phrase) {
    return phrase.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Returns a predicate that accepts every lowercase text with one of `phrases`, markup or not. It rejects most texts far faster than `findPhrases` does. */
export function createPhrasePrefilter(phrases) {
    const wordLists = phrases.map(listPhraseWords).filter((words) => words.length > 0);

    return (lowercaseText) => wordLists.some((words) => words.every((word) => lowercaseText.includes(word)));
}

/** Returns true if `text` has exactly `phrase`, with no letter or digit on either side. */
export function hasWholePhrase(text, phrase) {
    for (let start = text.indexOf(phrase); start !== -1 && start < text.length; start = text.indexOf(phrase, start + 1)) {
        if (!WORD_CHARACTER_PATTERN.test(text.charAt(start - 1) + text.charAt(start + phrase.length))) {
            return true;
        }
    }

    return false;
}

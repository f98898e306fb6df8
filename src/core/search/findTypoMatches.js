import {canMaskContainTerm} from './characterMask';
import {Rank} from './ranks';
import {canContainTerm, countPrefixTypos, countTypos, createTypoTerm} from './typoTerms';

/** A misspelled whole name is closer than a name that only contains the misspelled words, and a name is closer than an alias. */
const DISTANCE_PER_TYPO = 4;
const ALIAS_DISTANCE = 2;
const PARTIAL_NAME_DISTANCE = 1;

function countFewestTypos(term, candidates, countCandidateTypos) {
    return candidates.reduce((typoCount, candidate) => Math.min(typoCount, countCandidateTypos(term, candidate)), Infinity);
}

function getWholeNameDistance(names, term) {
    if (!canContainTerm(term, names.compact)) {
        return Infinity;
    }
    return DISTANCE_PER_TYPO * countFewestTypos(term, names.compact.slice(1, -1).split('|'), countTypos);
}

function getWordsDistance(names, terms) {
    if (!terms.every((term) => canContainTerm(term, names.compact))) {
        return Infinity;
    }
    const suffixes = names.suffixes.replaceAll('|', '').slice(1).split(' ');
    return terms.reduce((distance, term) => distance + DISTANCE_PER_TYPO * countFewestTypos(term, suffixes, countPrefixTypos), PARTIAL_NAME_DISTANCE);
}

/** Returns an unsorted result for each record with a name or alias that a parsed query misspells, as a whole or word by word. */
export function findTypoMatches(index, query) {
    const wholeTerm = createTypoTerm(query.compact);
    const wordTerms = query.words.map(createTypoTerm);
    const getDistance = (names) => Math.min(getWholeNameDistance(names, wholeTerm), getWordsDistance(names, wordTerms));
    // The longest word rejects most records, so the others are tested only after it.
    const canMatch = ({compact, spaced}) =>
        spaced !== '' && (canContainTerm(wordTerms[0], compact) || (wholeTerm.text !== wordTerms[0].text && canContainTerm(wholeTerm, compact)));

    return index
        .filter(({characterMask}) => canMaskContainTerm(wordTerms[0], characterMask) || canMaskContainTerm(wholeTerm, characterMask))
        .filter(({names, aliases}) => canMatch(names) || canMatch(aliases))
        .map(({item, names, aliases}) => ({
            item,
            matchType: 'typo',
            rank: Rank.TYPO,
            distance: Math.min(getDistance(names), getDistance(aliases) + ALIAS_DISTANCE),
        }))
        .filter(({distance}) => distance < Infinity);
}

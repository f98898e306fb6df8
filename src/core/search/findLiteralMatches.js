import {findCandidates} from './findCandidates';
import {matchNames, matchTerms, NameMatch} from './matchNames';
import {Rank} from './ranks';

/** Of two matching names, the shorter is the closer to the query. */
function createNameResult(item, names, rank, matchType = 'name') {
    return {item, matchType, rank, distance: names.compact.indexOf('|', 1)};
}

function matchNameFields({item, names, aliases, labels}, query) {
    const nameMatch = matchNames(names, query);
    if (nameMatch < NameMatch.INFIX) {
        return createNameResult(item, names, Rank.NAME + nameMatch);
    }
    const aliasMatch = matchNames(aliases, query);
    if (aliasMatch < NameMatch.INFIX) {
        return {item, matchType: 'alias', rank: Rank.ALIAS + aliasMatch, distance: 0};
    }
    const labelMatch = matchNames(labels, query);
    if (nameMatch === NameMatch.INFIX) {
        return createNameResult(item, names, labelMatch < NameMatch.INFIX ? Rank.LABEL + labelMatch : Rank.NAME_INFIX);
    }
    if (labelMatch < NameMatch.INFIX) {
        return {item, matchType: 'label', rank: Rank.LABEL + labelMatch, distance: 0};
    }
    if (aliasMatch === NameMatch.INFIX) {
        return {item, matchType: 'alias', rank: Rank.ALIAS_INFIX, distance: 0};
    }
    return labelMatch === NameMatch.INFIX ? {item, matchType: 'label', rank: Rank.LABEL_INFIX, distance: 0} : null;
}

function createTextResult(item, rank) {
    return {item, matchType: 'text', rank, distance: 0};
}

function matchWordInText({item, content, spacedOffset}, {terms}) {
    if (content.includes(terms[0].prefix, spacedOffset)) {
        return createTextResult(item, Rank.PHRASE);
    }
    return content.includes(terms[0].substring, spacedOffset) ? createTextResult(item, Rank.SCATTERED_WORDS) : null;
}

/** The pattern is slow on Hermes, so it runs only on a text that has the query's longest word at the start of a word. */
function hasPhrase(content, {terms, compactWord, wordStartPhrasePattern}) {
    return content.includes(compactWord) || (content.includes(terms[0].prefix) && wordStartPhrasePattern.test(content));
}

/** Matches several words that no one name, alias or label holds, such as a name with one of its abilities. */
function matchWordsAcrossFields({item, names, aliases, labels, content, spacedOffset}, query) {
    const termsOutsideName = query.terms.filter(({prefix}) => !names.suffixes.includes(prefix));
    const hasTermInName = termsOutsideName.length < query.terms.length;

    if (hasTermInName && (termsOutsideName.length === 0 || matchTerms(aliases, termsOutsideName) < NameMatch.INFIX)) {
        return createNameResult(item, names, Rank.NAME_AND_ALIAS, 'alias');
    }
    if (hasTermInName && matchTerms(labels, termsOutsideName) < NameMatch.INFIX) {
        return createNameResult(item, names, Rank.NAME_AND_LABEL, 'label');
    }
    if (hasPhrase(content, query)) {
        return createTextResult(item, Rank.PHRASE);
    }
    if (!termsOutsideName.every(({substring}) => content.includes(substring, spacedOffset))) {
        return null;
    }
    return hasTermInName ? createNameResult(item, names, Rank.NAME_AND_TEXT, 'text') : createTextResult(item, Rank.SCATTERED_WORDS);
}

/** Returns an unsorted result for each record that contains every word of a parsed query. */
export function findLiteralMatches(index, query) {
    const candidates = findCandidates(index, query.words);
    const matchOtherFields = query.words.length === 1 ? matchWordInText : matchWordsAcrossFields;
    return candidates.map((record) => matchNameFields(record, query) ?? matchOtherFields(record, query)).filter(Boolean);
}

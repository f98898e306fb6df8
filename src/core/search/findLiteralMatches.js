import {matchNames, NameMatch} from './matchNames';
import {Rank} from './ranks';

/** Of two matching names, the shorter is the closer to the query. */
function createNameResult(item, names, rank) {
    return {item, matchType: 'name', rank, distance: names.compact.indexOf('|', 1)};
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

function matchText({item, names, content, spacedOffset}, {words, terms}, phrasePattern) {
    if (content.includes(terms[0].prefix) && (terms.length === 1 || phrasePattern.test(content))) {
        return {item, matchType: 'text', rank: Rank.PHRASE, distance: 0};
    }
    if (!terms.every(({substring}) => content.includes(substring, spacedOffset))) {
        return null;
    }
    const hasWordInName = words.some((word) => names.spaced.includes(word));
    return {item, matchType: 'text', rank: hasWordInName ? Rank.NAME_AND_TEXT : Rank.SCATTERED_WORDS, distance: 0};
}

/** Returns an unsorted result for each record that contains every word of a parsed query. */
export function findLiteralMatches(index, query) {
    const candidates = query.words.reduce((records, word) => records.filter(({content}) => content.includes(word)), index);
    const phrasePattern = new RegExp(` ${query.phrasePattern}`);
    return candidates.map((record) => matchNameFields(record, query) ?? matchText(record, query, phrasePattern)).filter(Boolean);
}

import {findCandidates} from './findCandidates';
import {matchNames, matchTerms, NameMatch} from './matchNames';
import {Rank} from './ranks';

function createResult(item, matchType, rank, distance = 0) {
    return {item, matchType, rank, distance};
}

/** Of two matching names, the shorter is the closer to the query. */
function createNameResult(item, names, rank, matchType = 'name') {
    return createResult(item, matchType, rank, names.compact.indexOf('|', 1));
}

function matchNameFields({item, names, aliases, labels, initials, content, spacedOffset}, query) {
    // Most candidates have the word only in their text, and one scan rules out the four fields below.
    if (content.lastIndexOf(query.words[0], spacedOffset) === -1) {
        return null;
    }
    const nameMatch = matchNames(names, query);
    if (nameMatch < NameMatch.INFIX) {
        return createNameResult(item, names, Rank.NAME + nameMatch);
    }
    const aliasMatch = matchNames(aliases, query);
    if (aliasMatch < NameMatch.INFIX) {
        return createResult(item, 'alias', Rank.ALIAS + aliasMatch);
    }
    if (query.terms.length === 1 && initials.includes(query.terms[0].wholeWord)) {
        return createResult(item, 'name', Rank.INITIALS);
    }
    const labelMatch = matchNames(labels, query);
    if (nameMatch === NameMatch.INFIX) {
        return createNameResult(item, names, labelMatch < NameMatch.INFIX ? Rank.LABEL + labelMatch : Rank.NAME_INFIX);
    }
    if (labelMatch < NameMatch.INFIX) {
        return createResult(item, 'label', Rank.LABEL + labelMatch);
    }
    if (aliasMatch === NameMatch.INFIX) {
        return createResult(item, 'alias', Rank.ALIAS_INFIX);
    }
    return labelMatch === NameMatch.INFIX ? createResult(item, 'label', Rank.LABEL_INFIX) : null;
}

/** Words that share a tag are the closer match: for "skywatch leader", its own leader precedes a member that leads another affiliation. */
function createTagResult({item, tags}, terms) {
    const isOneTag = terms.length === 1 || tags.split('|').some((tagText) => terms.every(({tag}) => tagText.includes(tag)));
    return createResult(item, 'tag', Rank.TAGS, isOneTag ? 0 : 1);
}

function matchWordInTagsOrText(record, {terms}) {
    const {item, tags, content, spacedOffset} = record;
    if (tags.includes(terms[0].tag)) {
        return createTagResult(record, terms);
    }
    if (content.includes(terms[0].prefix, spacedOffset)) {
        return createResult(item, 'text', Rank.PHRASE);
    }
    return content.includes(terms[0].substring, spacedOffset) ? createResult(item, 'text', Rank.SCATTERED_WORDS) : null;
}

/** The pattern is slow on Hermes, so it runs only on a text that has the query's longest word at the start of a word. */
function hasPhrase(content, {terms, compactWord, wordStartPhrasePattern}) {
    return content.includes(compactWord) || (content.includes(terms[0].prefix) && wordStartPhrasePattern.test(content));
}

/** Matches `otherTerms`, which the name and the tags do not account for, in one label or in the text. */
function matchLabelsOrText({item, names, labels, content, spacedOffset}, query, otherTerms, hasTermInName) {
    const hasTermInNameOrTags = otherTerms.length < query.terms.length;

    if (hasTermInNameOrTags && matchTerms(labels, otherTerms) < NameMatch.INFIX) {
        return hasTermInName ? createNameResult(item, names, Rank.NAME_AND_LABEL, 'label') : createResult(item, 'label', Rank.TAG_AND_LABEL);
    }
    if (hasPhrase(content, query)) {
        return createResult(item, 'text', Rank.PHRASE);
    }
    if (!otherTerms.every(({substring, compound}) => content.includes(substring, spacedOffset) || content.includes(compound, spacedOffset))) {
        return null;
    }
    if (hasTermInName) {
        return createNameResult(item, names, Rank.NAME_AND_TEXT, 'text');
    }
    return createResult(item, 'text', hasTermInNameOrTags ? Rank.TAG_AND_TEXT : Rank.SCATTERED_WORDS);
}

/** Matches several words that no one name, alias or label holds, such as a name with one of its abilities or with its threat. */
function matchWordsAcrossFields(record, query) {
    const {item, names, aliases, initials, tags} = record;
    const isInTags = ({tag}) => tags.includes(tag);
    if (query.majorTerms.length > 0 && query.majorTerms.every(isInTags)) {
        return createTagResult(record, query.majorTerms);
    }

    const termsOutsideName = query.terms.filter(({prefix, wholeWord}) => !names.suffixes.includes(prefix) && !initials.includes(wholeWord));
    const untaggedTerms = termsOutsideName.filter((term) => !isInTags(term));
    if (untaggedTerms.length === 0 || matchTerms(aliases, untaggedTerms) < NameMatch.INFIX) {
        return createNameResult(item, names, untaggedTerms.length < termsOutsideName.length ? Rank.NAME_AND_TAG : Rank.NAME_AND_ALIAS, 'alias');
    }

    // Beside a word of the text, as in "push 3", a number is not a threat.
    const otherTerms = termsOutsideName.filter((term) => term.isNumber || !isInTags(term));
    return matchLabelsOrText(record, query, otherTerms, termsOutsideName.length < query.terms.length);
}

/** Returns an unsorted result for each record that contains every word of a parsed query. */
export function findLiteralMatches(index, query) {
    const candidates = findCandidates(index, query.words);
    const matchOtherFields = query.words.length === 1 ? matchWordInTagsOrText : matchWordsAcrossFields;
    return candidates.map((record) => matchNameFields(record, query) ?? matchOtherFields(record, query)).filter(Boolean);
}

import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {createEntryPredicate} from 'core/browse/filters';
import {ENTRY_TYPES} from 'core/catalog/entries';
import {NameMatch} from './matchNames';
import {Rank} from './ranks';

const RESULT_KINDS = [...ENTRY_TYPES, 'affiliation', 'rules', 'term', 'errata'];
const SECTION_NAMES = ['names', 'typos', 'tags', 'cardText', 'rules', 'errata', 'products'];

/** Cards come first: a rules heading does not outrank an ability name, nor the name of a product or of an errata's card a phrase in card text. */
const MIN_RANK_BY_SECTION = {rules: Rank.LABEL_INFIX, errata: Rank.PHRASE, products: Rank.PHRASE};

/** A miniature repeats the name of its character, so products have their own section whatever they match. */
const SECTION_BY_TYPE = {miniature: 'products', boxSet: 'products', errata: 'errata', rules: 'rules', cheatsheet: 'rules', term: 'rules'};
const SECTION_BY_MATCH_TYPE = {name: 'names', alias: 'names', typo: 'typos', tag: 'tags', label: 'cardText', text: 'cardText'};

const EXACT_RANKS = [Rank.NAME, Rank.ALIAS];
const ABBREVIATION_RANKS = [Rank.NAME + NameMatch.PREFIX, Rank.INITIALS];

/** Applies entry filters to search results. Errata follow their card; an item that has no entry satisfies no filter. */
export function filterResults(results, filters, isEntryOwned) {
    if (filters.length === 0) {
        return results;
    }
    const isMatchingEntry = createEntryPredicate(filters, isEntryOwned);
    return results.filter(({item}) => isMatchingEntry(item.entry ?? item));
}

export function getResultKind({item}) {
    return item.type === 'cheatsheet' ? 'rules' : item.type;
}

/** Returns `{kind, count}` for each kind that has a result, in display order. */
export function countResultsByKind(results) {
    const countsByKind = countBy(results, getResultKind);
    return RESULT_KINDS.filter((kind) => kind in countsByKind).map((kind) => ({kind, count: countsByKind[kind]}));
}

function getSectionName({item, matchType}) {
    return SECTION_BY_TYPE[item.type] ?? SECTION_BY_MATCH_TYPE[matchType];
}

/** A glossary term is listed with the names when the query is exactly that term, or when it abbreviates that term and names no card. */
function isNamedTerm({item, rank}, hasCardName) {
    return item.type === 'term' && (EXACT_RANKS.includes(rank) || (!hasCardName && ABBREVIATION_RANKS.includes(rank)));
}

/** Groups ranked results into `{name, results}` sections, ordered by their best result. */
export function groupResults(results) {
    const hasCardName = results.some((result) => getSectionName(result) === 'names');
    const resultsBySection = groupBy(results, (result) => (isNamedTerm(result, hasCardName) ? 'names' : getSectionName(result)));
    const sections = SECTION_NAMES.filter((name) => name in resultsBySection).map((name) => ({name, results: resultsBySection[name]}));
    return sortBy(sections, (section) => Math.max(section.results[0].rank, MIN_RANK_BY_SECTION[section.name] ?? 0));
}

import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {createEntryPredicate} from 'core/browse/filters';
import {ENTRY_TYPES} from 'core/catalog/entries';
import {Rank} from './ranks';

const RESULT_KINDS = [...ENTRY_TYPES, 'affiliation', 'rules', 'term', 'errata'];
const SECTION_NAMES = ['names', 'typos', 'cardText', 'rules', 'errata', 'products'];

/** Cards come first: a rules heading does not outrank an ability name, nor a product name a phrase in card text. */
const MIN_RANK_BY_SECTION = {rules: Rank.LABEL_INFIX, products: Rank.PHRASE};

/** A miniature repeats the name of its character, so products have their own section whatever they match. */
const SECTION_BY_TYPE = {miniature: 'products', boxSet: 'products', errata: 'errata', rules: 'rules', cheatsheet: 'rules'};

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

/** A glossary term is listed with the names only when the query is exactly that term. */
function getSectionName({item, matchType, rank}) {
    if (item.type in SECTION_BY_TYPE) {
        return SECTION_BY_TYPE[item.type];
    }
    if (item.type === 'term') {
        return rank === Rank.NAME || rank === Rank.ALIAS ? 'names' : 'rules';
    }
    if (matchType === 'label' || matchType === 'text') {
        return 'cardText';
    }
    return matchType === 'typo' ? 'typos' : 'names';
}

/** Groups ranked results into `{name, results}` sections, ordered by their best result. */
export function groupResults(results) {
    const resultsBySection = groupBy(results, getSectionName);
    const sections = SECTION_NAMES.filter((name) => name in resultsBySection).map((name) => ({name, results: resultsBySection[name]}));
    return sortBy(sections, (section) => Math.max(section.results[0].rank, MIN_RANK_BY_SECTION[section.name] ?? 0));
}

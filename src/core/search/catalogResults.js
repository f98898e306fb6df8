import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import {createEntryPredicate} from 'core/browse/filters';
import {ENTRY_TYPES} from 'core/catalog/entries';

const RESULT_KINDS = [...ENTRY_TYPES, 'affiliation', 'rules', 'term', 'errata'];
const SECTION_ORDER = ['names', 'typos', 'cardText', 'rules', 'errata', 'products'];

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

function getSectionName({item, matchType}) {
    if (item.type in SECTION_BY_TYPE) {
        return SECTION_BY_TYPE[item.type];
    }
    if (matchType === 'label' || matchType === 'text') {
        return item.type === 'term' ? 'rules' : 'cardText';
    }
    return matchType === 'typo' ? 'typos' : 'names';
}

/** Groups ranked results into `{name, results}` sections. The section of the best result comes first; the others keep a fixed order. */
export function groupResults(results) {
    const resultsBySection = groupBy(results, getSectionName);
    const sectionNames = uniq([...results.slice(0, 1).map(getSectionName), ...SECTION_ORDER]);
    return sectionNames.filter((name) => name in resultsBySection).map((name) => ({name, results: resultsBySection[name]}));
}

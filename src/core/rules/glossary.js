import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {normalizeText} from 'core/search/normalizeText';

const OTHER_INITIAL = '#';

function getInitial(name) {
    const initial = normalizeText(name).trim().charAt(0).toUpperCase();
    return /[A-Z]/.test(initial) ? initial : OTHER_INITIAL;
}

/** Sorts alphabetically, ignoring case, accents and punctuation. */
export function sortGlossaryTerms(glossaryTerms) {
    return sortBy(glossaryTerms, ({term}) => normalizeText(term).trim());
}

/** Groups sorted items by the first letter of their `name`. Names that start with anything but A to Z go under "#". */
export function groupByInitial(sortedItems) {
    return Object.entries(groupBy(sortedItems, ({name}) => getInitial(name))).map(([initial, items]) => ({initial, items}));
}

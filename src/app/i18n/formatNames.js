import {joinDetails} from './describeEntry';

const MAX_NAME_COUNT = 2;

/** Returns "A", "A · B" or "A · B · 3 more" for an array of named rows. A name can hold commas and "and", so neither is a separator. */
export function formatNames(rows, t) {
    const names = rows.slice(0, MAX_NAME_COUNT).map(({name}) => name);
    const otherCount = rows.length - names.length;

    return joinDetails([...names, otherCount > 0 && t('common:moreCount', {otherCount})]);
}

import chunk from 'lodash/chunk';

function createEntryItems({affiliationId, entries}, columnCount) {
    const lines = chunk(entries, columnCount ?? 1);

    return lines.map((lineEntries, index) => ({
        type: columnCount === null ? 'row' : 'tiles',
        keys: lineEntries.map(({key}) => `${affiliationId}:${key}`),
        entries: lineEntries,
        groupEntries: entries,
        isFirst: index === 0,
        isLast: index === lines.length - 1,
    }));
}

/**
 * Flattens groups of entries into the items of a virtualized list: a `header` for each group that has an `affiliationId`,
 * then a `row` for each entry, or with a `columnCount` lines of that many `tiles`.
 * An entry has the same element of `keys` in either layout, and a different one in each of its groups.
 */
export function createListItems(groups, columnCount) {
    return groups.flatMap((group) => {
        const {affiliationId, entries} = group;
        const headers = affiliationId === undefined ? [] : [{type: 'header', keys: [`${affiliationId}:header`], affiliationId, entryCount: entries.length}];
        return [...headers, ...createEntryItems(group, columnCount)];
    });
}

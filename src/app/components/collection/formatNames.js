/** Returns "A", "A and B" or "A, B and 3 more" for a non-empty array of named rows. */
export function formatNames(rows, t) {
    const [first, second] = rows.map(({name}) => name);

    if (rows.length === 1) {
        return first;
    }
    return t(rows.length === 2 ? 'collection:names.pair' : 'collection:names.many', {first, second, otherCount: rows.length - 2});
}

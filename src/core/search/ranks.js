/** The order of search results. Lower is better. A `NameMatch` below `INFIX` is added to `NAME`, `ALIAS` and `LABEL`. */
export const Rank = {
    NAME: 0,
    ALIAS: 5,
    NAME_AND_ALIAS: 10,
    LABEL: 11,
    NAME_AND_LABEL: 16,
    NAME_INFIX: 17,
    ALIAS_INFIX: 18,
    LABEL_INFIX: 19,
    PHRASE: 20,
    TYPO: 21,
    NAME_AND_TEXT: 22,
    SCATTERED_WORDS: 23,
};

/** Sorts by `rank`, then by `distance`. Both are small integers, so a stable bucket sort does it in linear time. */
export function sortResults(results) {
    const buckets = [];
    results.forEach((result) => {
        buckets[result.rank] ??= [];
        buckets[result.rank][result.distance] ??= [];
        buckets[result.rank][result.distance].push(result);
    });
    return buckets.flat(2);
}

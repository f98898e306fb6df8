/** The order of search results. Lower is better. A `NameMatch` below `INFIX` is added to `NAME`, `ALIAS` and `LABEL`. */
export const Rank = {
    NAME: 0,
    ALIAS: 5,
    LABEL: 10,
    NAME_INFIX: 15,
    ALIAS_INFIX: 16,
    LABEL_INFIX: 17,
    PHRASE: 18,
    TYPO: 19,
    NAME_AND_TEXT: 20,
    SCATTERED_WORDS: 21,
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

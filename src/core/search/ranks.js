/** The order of search results. Lower is better. A `NameMatch` below `INFIX` is added to `NAME`, `ALIAS` and `LABEL`. */
export const Rank = {
    NAME: 0,
    ALIAS: 5,
    NAME_AND_ALIAS: 10,
    INITIALS: 11,
    LABEL: 12,
    NAME_AND_TAG: 17,
    NAME_AND_LABEL: 18,
    NAME_INFIX: 19,
    ALIAS_INFIX: 20,
    LABEL_INFIX: 21,
    TAGS: 22,
    PHRASE: 23,
    TAG_AND_LABEL: 24,
    TYPO: 25,
    NAME_AND_TEXT: 26,
    TAG_AND_TEXT: 27,
    SCATTERED_WORDS: 28,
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

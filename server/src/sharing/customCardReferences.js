export function getCustomCardIds(rosterContent) {
    return rosterContent.characterRefs.filter((reference) => reference.custom).map((reference) => reference.id);
}

/** Maps the id of each custom card in `records` to its content, leaving out tombstones. */
export function indexCustomCards(records) {
    return new Map(records.filter((record) => record.content !== null).map((record) => [record.id, record.content]));
}

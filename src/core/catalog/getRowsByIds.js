/** Returns the rows of `ids` in order. Editors can leave a dangling id in any id array, so an unknown id is skipped. */
export function getRowsByIds(rowsById, ids) {
    return ids.map((id) => rowsById.get(id)).filter(Boolean);
}

export function getStatCardId(statCardSource) {
    return `stat-${statCardSource.id}`;
}

export function getMiniatureId(statCardSource) {
    return `miniature-${statCardSource.id}`;
}

export function getImagePath(rowId) {
    return `${rowId}.jpg`;
}

/** Returns the ids of the cards with errata published after `catalogVersion`. */
export function getCardIdsUpdatedSince(catalogVersion, catalog) {
    if (catalogVersion >= catalog.version) {
        return new Set();
    }
    return new Set(catalog.errata.filter(({version}) => version > catalogVersion).map(({cardId}) => cardId));
}

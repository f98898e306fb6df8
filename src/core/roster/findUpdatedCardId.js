import {hasErrataAfterVersion} from 'core/catalog/errata';

/** Returns the id of a card of `entry` with errata published after `catalogVersion`, or null. */
export function findUpdatedCardId(entry, catalogVersion, catalog) {
    return entry.cards.find(({id}) => hasErrataAfterVersion(catalog, id, catalogVersion))?.id ?? null;
}

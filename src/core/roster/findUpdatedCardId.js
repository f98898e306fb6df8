import sortBy from 'lodash/sortBy';
import {memoizeByIdentity} from 'core/memoizeByIdentity';

/** Returns the catalog version of each card's latest errata, by card id. */
const getErrataVersions = memoizeByIdentity((errata) => new Map(sortBy(errata, 'version').map(({cardId, version}) => [cardId, version])));

/** Returns the id of a card of `entry` with errata published after `catalogVersion`, or null. */
export function findUpdatedCardId(entry, catalogVersion, catalog) {
    return entry.cards.find(({id}) => getErrataVersions(catalog.errata).get(id) > catalogVersion)?.id ?? null;
}

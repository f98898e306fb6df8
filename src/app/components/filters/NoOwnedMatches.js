import {OWNED_FILTER} from 'core/browse/filters';
import {NoMatches} from '../search/NoMatches';

/** The empty state of a list whose `hiddenCount` items are all hidden by "Owned only". */
export function NoOwnedMatches({hiddenCount, onRemoveFilter}) {
    return <NoMatches suggestion={{removedFilters: [OWNED_FILTER], hiddenCount}} onRemoveFilters={onRemoveFilter} />;
}

import {createSelector} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import {sortByName} from 'core/catalog/nameOrder';
import {createCustomEntry, indexCustomEntries} from 'core/customCard/customEntries';
import {findRostersWithCustomCard} from 'core/customCard/findRostersWithCustomCard';
import {selectCatalog} from './catalogSlice';
import {selectCustomCardDraftsById} from './customCardDraftsSlice';
import {selectCustomCard, selectCustomCards, selectRosters} from './recordSelectors';
import {selectRosterDraftsById} from './rosterDraftsSlice';

export const selectCustomEntriesById = createSelector([selectCustomCards, selectCatalog], indexCustomEntries);

/** Returns the player's custom cards as entries, sorted by name. */
export const selectCustomEntries = createSelector([selectCustomEntriesById], (entriesById) => sortByName([...entriesById.values()]));

/** Returns an entry for each saved card and for each draft that was never saved, sorted by name. A saved card shows its saved content. */
export const selectCustomEntriesWithDrafts = createSelector(
    [selectCustomEntriesById, selectCustomCardDraftsById, selectCatalog],
    (entriesById, draftsById, catalog) => {
        const newDrafts = Object.values(draftsById).filter(({id}) => !entriesById.has(id));
        return sortByName([...entriesById.values(), ...newDrafts.map((draft) => createCustomEntry(draft, catalog))]);
    },
);

/** Returns `draft` for a card that was never saved, `unsaved` for one with a draft of changes, and otherwise the record's `syncState`. */
export function selectCustomCardStatus(state, id) {
    const record = selectCustomCard(state, id);
    if (!record) {
        return 'draft';
    }
    return selectCustomCardDraftsById(state)[id] ? 'unsaved' : record.syncState;
}

/** Returns the names of the rosters that hold a custom card, in their saved content or in a draft. */
export function selectCustomCardRosterNames(state, id) {
    const rosters = findRostersWithCustomCard([...selectRosters(state), ...Object.values(selectRosterDraftsById(state))], id);
    return uniqBy(rosters, 'id').map(({content}) => content.name);
}

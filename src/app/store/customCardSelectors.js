import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import {mergeByName, sortByName} from 'core/catalog/nameOrder';
import {createCustomEntry} from 'core/customCard/customEntries';
import {findRostersWithCustomCard} from 'core/customCard/findRostersWithCustomCard';
import {selectCatalog} from './catalogSlice';
import {createListSelector} from './createListSelector';
import {selectCustomCardDraftsById} from './customCardDraftsSlice';
import {selectCustomCard, selectCustomCardContents, selectRosters} from './recordSelectors';
import {selectRosterDraftsById} from './rosterDraftsSlice';

/** An entry keeps its identity until its content or the catalog changes, and so do its row and its search record. */
const getCustomEntry = weakMapMemoize(createCustomEntry);

/** Returns the player's custom cards as entries, sorted by name. */
export const selectCustomEntries = createSelector([selectCustomCardContents, selectCatalog], (customCards, catalog) =>
    sortByName(customCards.map((customCard) => getCustomEntry(customCard, catalog))),
);

export const selectCustomEntriesById = createSelector([selectCustomEntries], (entries) => new Map(entries.map((entry) => [entry.id, entry])));

const selectNewCardDrafts = createListSelector([selectCustomCardDraftsById, selectCustomEntriesById], (draftsById, entriesById) =>
    Object.values(draftsById).filter(({id}) => !entriesById.has(id)),
);

/** Returns an entry for each saved card and for each draft that was never saved, sorted by name. A saved card shows its saved content. */
export const selectCustomEntriesWithDrafts = createSelector([selectCustomEntries, selectNewCardDrafts, selectCatalog], (entries, drafts, catalog) => {
    const draftEntries = drafts.map((draft) => getCustomEntry(draft, catalog));
    return mergeByName(entries, draftEntries);
});

/** Returns `draft` for a card that was never saved, `unsaved` for one with a draft of changes, and otherwise the record's `syncState`. */
export function selectCustomCardStatus(state, id) {
    const record = selectCustomCard(state, id);
    if (!record) {
        return 'draft';
    }
    return selectCustomCardDraftsById(state)[id] ? 'unsaved' : record.syncState;
}

/** `selectCustomCardRosterNames(state, id)` returns the names of the rosters that hold a custom card, in their saved content or in a draft. */
export const selectCustomCardRosterNames = createSelector([selectRosters, selectRosterDraftsById, (_state, id) => id], (savedRosters, draftsById, id) => {
    const rosters = findRostersWithCustomCard([...savedRosters, ...Object.values(draftsById)], id);
    return uniqBy(rosters, 'id').map(({content}) => content.name);
});

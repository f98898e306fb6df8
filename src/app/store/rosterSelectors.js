import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';
import {resolveRoster} from 'core/roster/resolveRoster';
import {selectCatalog} from './catalogSlice';
import {selectHasCollection, selectIsEntryOwned} from './collectionSelectors';
import {selectCustomEntriesById} from './customCardSelectors';
import {selectRoster, selectRostersById} from './recordSelectors';
import {selectRosterDraft, selectRosterDraftsById} from './rosterDraftsSlice';

/**
 * A roster as its owner sees it: the draft if there is one, else the saved record.
 *
 * @typedef {object} WorkingCopy
 * @property {string} id
 * @property {import('core/roster/rosterContent').RosterContent} content
 * @property {string} updatedAt
 * @property {import('./rosterDraftsSlice').RosterDraft} [draft]
 * @property {object} [record]
 */
const getWorkingCopy = weakMapMemoize((draft, record) => {
    const {id, content, updatedAt} = draft ?? record;
    return {id, content, updatedAt, draft, record};
});

/** @returns {WorkingCopy|undefined} */
export function selectWorkingCopy(state, rosterId) {
    const draft = selectRosterDraft(state, rosterId);
    const record = selectRoster(state, rosterId);
    return (draft || record) && getWorkingCopy(draft, record);
}

/** Returns every draft and saved roster, most recently edited first. */
export const selectWorkingCopies = createSelector([selectRosterDraftsById, selectRostersById], (draftsById, recordsById) => {
    const workingCopies = union(Object.keys(draftsById), [...recordsById.keys()]).map((id) => getWorkingCopy(draftsById[id], recordsById.get(id)));
    return orderBy(workingCopies, 'updatedAt', 'desc');
});

/** The name is not an argument, so typing it keeps the identity of the items and re-renders no row. */
const resolveUnnamedRoster = weakMapMemoize(
    (catalog, customEntriesById, characterRefs, tacticCardIds, crisisCardIds, affiliationId, formatId, catalogVersion) =>
        resolveRoster({characterRefs, tacticCardIds, crisisCardIds, affiliationId, formatId, catalogVersion}, catalog, customEntriesById),
);

const NO_CUSTOM_ENTRIES = new Map();

/** A change to a custom card does not resolve again the rosters that hold none. */
const selectRosterCustomEntriesById = (state, {characterRefs}) =>
    characterRefs.some(({custom}) => custom) ? selectCustomEntriesById(state) : NO_CUSTOM_ENTRIES;

/** `selectResolvedRoster(state, content)` is `resolveRoster` with the player's own custom cards. */
export const selectResolvedRoster = createSelector(
    [selectCatalog, selectRosterCustomEntriesById, (_state, content) => content],
    (catalog, customEntriesById, {name, characterRefs, tacticCardIds, crisisCardIds, affiliationId, formatId, catalogVersion}) => ({
        ...resolveUnnamedRoster(catalog, customEntriesById, characterRefs, tacticCardIds, crisisCardIds, affiliationId, formatId, catalogVersion),
        name,
    }),
);

/** Returns whether a player who tracks a collection lacks the card of a roster item. */
export const selectIsItemMissing = (state, {entry, isAvailable}) => isAvailable && selectHasCollection(state) && !selectIsEntryOwned(state, entry);

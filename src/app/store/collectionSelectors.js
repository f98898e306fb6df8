import {createSelector} from '@reduxjs/toolkit';
import {listItemEntries} from 'core/collection/itemEntries';
import {getEntryItem, ITEM_TYPES} from 'core/collection/items';
import {deriveOwnership, getItemOwnership, isEntryOwned} from 'core/collection/ownership';
import {getBoxSetProgress, listAffiliationProgress, summarizeCollection} from 'core/collection/progress';
import {selectCatalog} from './catalogSlice';
import {selectOwnedItemContents} from './recordSelectors';
import {selectIsFirstPullDone} from './syncStatusSlice';

export const selectOwnership = createSelector([selectOwnedItemContents, selectCatalog], deriveOwnership);

/** Returns the `isEntryOwned` argument of `filterEntries`. Its identity changes with every change of ownership. */
export const selectOwnedPredicate = createSelector([selectOwnership], (ownership) => (entry) => isEntryOwned(ownership, entry));

export const selectIsEntryOwned = (state, entry) => isEntryOwned(selectOwnership(state), entry);

/** Every change of ownership creates a new object, so subscribe with a deep comparison. */
export const selectEntryOwnership = (state, entry) => getItemOwnership(selectOwnership(state), getEntryItem(entry));

/** Returns false until the first pull is done, so that no item is reported as missing. */
export const selectHasCollection = (state) =>
    selectIsFirstPullDone(state) && ITEM_TYPES.some((itemType) => selectOwnership(state).markedQuantities[itemType].size > 0);

/** Returns a new object on every call, so subscribe with `shallowEqual`. */
export const selectBoxSetProgress = (state, boxSet) => getBoxSetProgress(selectOwnership(state), selectCatalog(state), boxSet);

export const selectCollectionSummary = createSelector([selectOwnership, selectCatalog], summarizeCollection);

export const selectAffiliationProgress = createSelector([selectOwnership, selectCatalog], listAffiliationProgress);

export const selectItemEntries = createSelector([selectCatalog, (_state, itemType) => itemType], listItemEntries);

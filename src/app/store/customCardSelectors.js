import {createSelector} from '@reduxjs/toolkit';
import {sortEntries} from 'core/browse/sortEntries';
import {indexCustomEntries} from 'core/customCard/customEntries';
import {selectCatalog} from './catalogSlice';
import {selectCustomCards} from './recordSelectors';

export const selectCustomEntriesById = createSelector([selectCustomCards, selectCatalog], indexCustomEntries);

/** Returns the player's custom cards as entries, sorted by name. */
export const selectCustomEntries = createSelector([selectCustomEntriesById], (entriesById) => sortEntries([...entriesById.values()]));

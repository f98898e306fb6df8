import {createSelector} from '@reduxjs/toolkit';
import {createCatalogIndex} from 'core/search/createCatalogIndex';
import {indexEntries} from 'core/search/searchEntries';
import {selectCatalog} from './catalogSlice';
import {selectCustomEntries} from './customCardSelectors';
import {selectSeenAtGetter} from './lastSeenSlice';
import {selectRulesSearchIndex} from './rulesSelectors';

const selectCatalogIndex = createSelector([selectCatalog], createCatalogIndex);

/** Returns the index of everything that the Catalog's search field covers. The first call builds it, so start-up must not read it. */
export const selectGlobalSearchIndex = createSelector(
    [selectCatalogIndex, selectCustomEntries, selectRulesSearchIndex],
    (catalogIndex, customEntries, rulesIndex) => catalogIndex.concat(indexEntries(customEntries), rulesIndex),
);

/** Counts the cards that have an "Updated" badge. */
export const selectUpdatedCardCount = createSelector(
    [selectCatalog, selectSeenAtGetter],
    ({cards}, getSeenAt) => cards.filter(({id, updatedAt}) => updatedAt > getSeenAt(id)).length,
);

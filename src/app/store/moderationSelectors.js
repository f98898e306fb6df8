import {createSelector} from '@reduxjs/toolkit';
import {selectHiddenAuthorNames, selectReportedSlugs} from './moderationSlice';
import {selectRosters} from './recordSelectors';

/** A public response has no owner id, so the player's own rosters are recognized by slug. */
export const selectOwnSlugs = createSelector([selectRosters], (rosters) => rosters.map(({shareSlug}) => shareSlug).filter(Boolean));

/** Returns the `criteria` of `isRosterHidden`. */
export const selectHidingCriteria = createSelector(
    [selectReportedSlugs, selectHiddenAuthorNames, selectOwnSlugs],
    (reportedSlugs, hiddenAuthorNames, ownSlugs) => ({reportedSlugs, hiddenAuthorNames, ownSlugs}),
);

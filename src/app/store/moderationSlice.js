import {createSlice} from '@reduxjs/toolkit';
import union from 'lodash/union';
import without from 'lodash/without';

/** What Published omits on this device. Like the settings, it belongs to no account and is kept on sign-out. */
const moderationSlice = createSlice({
    name: 'moderation',
    initialState: {reportedSlugs: [], hiddenAuthorNames: []},
    reducers: {
        addReportedSlug(state, {payload: slug}) {
            state.reportedSlugs = union(state.reportedSlugs, [slug]);
        },
        hideAuthor(state, {payload: displayName}) {
            state.hiddenAuthorNames = union(state.hiddenAuthorNames, [displayName]);
        },
        unhideAuthor(state, {payload: displayName}) {
            state.hiddenAuthorNames = without(state.hiddenAuthorNames, displayName);
        },
    },
});

export const moderationReducer = moderationSlice.reducer;
export const {addReportedSlug, hideAuthor, unhideAuthor} = moderationSlice.actions;

export const selectReportedSlugs = (state) => state.moderation.reportedSlugs;
export const selectHiddenAuthorNames = (state) => state.moderation.hiddenAuthorNames;

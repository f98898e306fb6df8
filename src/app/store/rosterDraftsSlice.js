import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

/**
 * Unsaved work, by roster id.
 *
 * @typedef {object} RosterDraft
 * @property {string} id
 * @property {import('core/roster/rosterContent').RosterContent} content
 * @property {?object} baseRecord The saved record that the edits started from. Null for a roster that was never saved.
 * @property {string} updatedAt
 */
const initialState = {draftsById: {}};

const rosterDraftsSlice = createSlice({
    name: 'rosterDrafts',
    initialState,
    reducers: {
        setRosterDraft: {
            prepare: ({id, content, baseRecord}) => ({payload: {id, content, baseRecord, updatedAt: new Date().toISOString()}}),
            reducer(state, {payload}) {
                state.draftsById[payload.id] = payload;
            },
        },
        discardRosterDraft(state, {payload: rosterId}) {
            delete state.draftsById[rosterId];
        },
    },
    extraReducers(builder) {
        builder.addCase(signedOut, () => initialState);
    },
});

export const rosterDraftsReducer = rosterDraftsSlice.reducer;
export const {setRosterDraft, discardRosterDraft} = rosterDraftsSlice.actions;

export const selectRosterDraftsById = (state) => state.rosterDrafts.draftsById;
export const selectRosterDraft = (state, rosterId) => state.rosterDrafts.draftsById[rosterId];

import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

/**
 * Unsaved work, by custom card id.
 *
 * @typedef {object} CustomCardDraft
 * @property {string} id
 * @property {object} content It may be invalid, for example without a name.
 * @property {?object} baseRecord The saved record that the edits started from. Null for a card that was never saved.
 */
const initialState = {draftsById: {}};

const customCardDraftsSlice = createSlice({
    name: 'customCardDrafts',
    initialState,
    reducers: {
        setCustomCardDraft(state, {payload: draft}) {
            state.draftsById[draft.id] = draft;
        },
        discardCustomCardDraft(state, {payload: customCardId}) {
            delete state.draftsById[customCardId];
        },
    },
    extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const customCardDraftsReducer = customCardDraftsSlice.reducer;
export const {setCustomCardDraft, discardCustomCardDraft} = customCardDraftsSlice.actions;

export const selectCustomCardDraftsById = (state) => state.customCardDrafts.draftsById;

import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

export const MAX_SQUAD_SELECTION_COUNT = 30;

const initialState = {selections: []};

/** The squad planner's selections, most recent first. `rosterKey` is a roster's id or share slug. They never leave the device. */
const squadsSlice = createSlice({
    name: 'squads',
    initialState,
    reducers: {
        /** The payload is `{rosterKey, threatLimit, entryKeys}`. */
        setSquadSelection(state, {payload}) {
            const otherSelections = state.selections.filter(({rosterKey}) => rosterKey !== payload.rosterKey);
            state.selections = [payload, ...otherSelections].slice(0, MAX_SQUAD_SELECTION_COUNT);
        },
    },
    extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const squadsReducer = squadsSlice.reducer;
export const {setSquadSelection} = squadsSlice.actions;

export const selectSquadSelection = (state, rosterKey) => state.squads.selections.find((selection) => selection.rosterKey === rosterKey);

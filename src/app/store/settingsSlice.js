import {createSlice} from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5, 1.75, 2];

const settingsSlice = createSlice({
    name: 'settings',
    initialState: {themePreference: 'system', textScale: 1},
    reducers: {
        setThemePreference(state, {payload}) {
            state.themePreference = payload;
        },
        setTextScale(state, {payload}) {
            state.textScale = payload;
        },
    },
});

export const settingsReducer = settingsSlice.reducer;
export const {setThemePreference, setTextScale} = settingsSlice.actions;

export const selectThemePreference = (state) => state.settings.themePreference;
export const selectTextScale = (state) => state.settings.textScale;

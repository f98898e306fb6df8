import {combineReducers} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import {browseReducer} from './browseSlice';
import {catalogReducers} from './catalogSlice';
import {customCardDraftsReducer} from './customCardDraftsSlice';
import {lastSeenReducer} from './lastSeenSlice';
import {moderationReducer} from './moderationSlice';
import {readingReducer} from './readingSlice';
import {recordsReducers} from './recordsSlice';
import {rosterDraftsReducer} from './rosterDraftsSlice';
import {sessionReducer} from './sessionSlice';
import {settingsReducer} from './settingsSlice';
import {sharedRostersApi} from './sharedRostersApi';
import {signInPromptReducer} from './signInPromptSlice';
import {squadsReducer} from './squadsSlice';
import {statusReducer} from './statusSlice';
import {syncStatusReducer} from './syncStatusSlice';

/** Each of these slices is stored under its own key, so a change to one rewrites no other. */
const PERSISTED_REDUCERS = {
    browse: browseReducer,
    ...catalogReducers,
    customCardDrafts: customCardDraftsReducer,
    lastSeen: lastSeenReducer,
    moderation: moderationReducer,
    reading: readingReducer,
    rosterDrafts: rosterDraftsReducer,
    session: sessionReducer,
    settings: settingsReducer,
    squads: squadsReducer,
    ...recordsReducers,
};

const TRANSIENT_REDUCERS = {
    [sharedRostersApi.reducerPath]: sharedRostersApi.reducer,
    signInPrompt: signInPromptReducer,
    status: statusReducer,
    syncStatus: syncStatusReducer,
};

export const PERSISTED_KEYS = Object.keys(PERSISTED_REDUCERS);

/** `persistSlice(reducer, key)` wraps each persisted reducer. */
export function createRootReducer(persistSlice) {
    return combineReducers({...mapValues(PERSISTED_REDUCERS, persistSlice), ...TRANSIENT_REDUCERS});
}

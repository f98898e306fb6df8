import {combineReducers} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import {catalogReducer} from './catalogSlice';
import {lastSeenReducer} from './lastSeenSlice';
import {settingsReducer} from './settingsSlice';
import {statusReducer} from './statusSlice';

/** Each of these slices is stored under its own key, so a change to one rewrites no other. */
const PERSISTED_REDUCERS = {
    catalog: catalogReducer,
    lastSeen: lastSeenReducer,
    settings: settingsReducer,
};

const TRANSIENT_REDUCERS = {
    status: statusReducer,
};

export const PERSISTED_KEYS = Object.keys(PERSISTED_REDUCERS);

/** `persistSlice(reducer, key)` wraps each persisted reducer. */
export function createRootReducer(persistSlice) {
    return combineReducers({...mapValues(PERSISTED_REDUCERS, persistSlice), ...TRANSIENT_REDUCERS});
}

import {applyPulledPage} from 'app/store/recordsSlice';
import {signedIn} from 'app/store/sessionSlice';
import {CUSTOM_CARD, OWNED_ITEM, ROSTER} from 'core/sync/recordTypes';
import {buildServerRecord, buildUser} from './builders/userData';

/**
 * A thunk that signs `user` in without an API call. Each array holds `buildServerRecord` overrides, stored as synced records.
 * With `isFirstPullDone: false` it stores no records, as on a new device.
 */
export const signInTestUser =
    ({user = buildUser(), rosters = [], customCards = [], ownedItems = [], isFirstPullDone = true} = {}) =>
    (dispatch, _getState, {services, sessionClient}) => {
        const tokenWrite = sessionClient.setTokens({userId: user.id, sessionToken: `session-${user.id}`, refreshToken: `refresh-${user.id}`});
        dispatch(signedIn({user, sessionId: services.createId()}));
        if (isFirstPullDone) {
            for (const [recordType, records] of Object.entries({[ROSTER]: rosters, [CUSTOM_CARD]: customCards, [OWNED_ITEM]: ownedItems})) {
                dispatch(applyPulledPage({userId: user.id, recordType, records: records.map(buildServerRecord), cursor: 0, hasMore: false}));
            }
        }
        return tokenWrite;
    };

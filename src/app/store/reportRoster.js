import {addReportedSlug} from './moderationSlice';
import {sharedRostersApi} from './sharedRostersApi';

/** Sends a report without the session, so that it identifies nobody. Rejects with an ApiError. */
export const reportRoster =
    (slug, reason) =>
    async (dispatch, _getState, {services}) => {
        try {
            await services.api.request('POST', '/r/{slug}/report', {params: {path: {slug}}, body: {reason}});
        } catch (error) {
            if (error.code === 'roster_not_found') {
                dispatch(sharedRostersApi.util.upsertQueryData('getSharedRoster', slug, null));
            }
            throw error;
        }
        dispatch(addReportedSlug(slug));
    };

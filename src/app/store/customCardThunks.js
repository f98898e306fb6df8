import {saveRecord} from 'app/sync/recordThunks';
import {customCardSchema} from 'core/customCard/formSchema';
import {convertContentToValues} from 'core/customCard/formValues';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {discardCustomCardDraft, selectCustomCardDraftsById} from './customCardDraftsSlice';

/** Saves a guest's valid drafts to the account that just signed in. An invalid draft, or one whose save fails, stays a draft. */
export const saveGuestCustomCardDrafts = () => (dispatch, getState) => {
    async function saveDraft(draft) {
        await dispatch(saveRecord({recordType: CUSTOM_CARD, ...draft}));
        dispatch(discardCustomCardDraft(draft.id));
    }

    const drafts = Object.values(selectCustomCardDraftsById(getState()));
    return Promise.allSettled(drafts.filter(({content}) => customCardSchema.isValidSync(convertContentToValues(content))).map(saveDraft));
};

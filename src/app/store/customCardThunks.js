import {i18n} from 'app/i18n/i18n';
import {saveRecord} from 'app/sync/recordThunks';
import {customCardSchema} from 'core/customCard/formSchema';
import {convertContentToValues} from 'core/customCard/formValues';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {discardCustomCardDraft, selectCustomCardDraftsById} from './customCardDraftsSlice';

function applyDefaultNames(content) {
    const abilities = content.abilities.map((ability) => ({...ability, name: ability.name || i18n.t('customCards:ability.unnamed')}));
    return {...content, name: content.name || i18n.t('customCards:unnamed'), abilities};
}

/** Saves a guest's drafts to the account that they signed in to. One with text over a length limit, or whose save fails, stays a draft. */
export const saveGuestCustomCardDrafts = () => (dispatch, getState) => {
    async function saveDraft(draft) {
        const content = applyDefaultNames(draft.content);
        if (customCardSchema.isValidSync(convertContentToValues(content))) {
            await dispatch(saveRecord({recordType: CUSTOM_CARD, id: draft.id, content}));
            dispatch(discardCustomCardDraft(draft.id));
        }
    }

    return Promise.allSettled(Object.values(selectCustomCardDraftsById(getState())).map(saveDraft));
};

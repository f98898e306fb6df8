import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useValidatedForm} from 'app/hooks/useValidatedForm';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {discardCustomCardDraft, selectCustomCardDraftsById, setCustomCardDraft} from 'app/store/customCardDraftsSlice';
import {selectCustomCard} from 'app/store/recordSelectors';
import {selectIsOnline} from 'app/store/statusSlice';
import {useSaveRecord} from 'app/sync/useSaveRecord';
import {findCard} from 'core/catalog/cardEntries';
import {copyStatCard} from 'core/customCard/copyStatCard';
import {customCardSchema} from 'core/customCard/formSchema';
import {convertContentToValues, convertValuesToContent, DEFAULT_CONTENT} from 'core/customCard/formValues';
import {CUSTOM_CARD} from 'core/sync/recordTypes';

/** The form starts from the draft, else the saved card, else a copy of the source card, else the defaults. */
function readInitialState(state, {customCardId, sourceCardId}, t) {
    const catalog = selectCatalog(state);
    const initialDraft = selectCustomCardDraftsById(state)[customCardId];
    const record = selectCustomCard(state, customCardId) ?? null;
    const sourceCard = findCard(catalog, sourceCardId);
    const content = (initialDraft ?? record)?.content ?? (sourceCard ? copyStatCard(sourceCard, catalog, t('cards:keywords')) : DEFAULT_CONTENT);

    return {initialDraft, initialValues: convertContentToValues(content), baseRecord: initialDraft ? initialDraft.baseRecord : record};
}

/**
 * Holds the editor's Formik state and copies each change to a stored draft, which survives a cancelled sign-in and a restart.
 * `formik.submitForm` resolves with whether the card was saved.
 */
export function useCustomCardForm({customCardId, sourceCardId}) {
    const {t} = useTranslation('customCards');
    const {dispatch, getState} = useStore();
    const saveRecord = useSaveRecord();
    const showToast = useShowToast();
    const [{initialDraft, initialValues, baseRecord}] = useState(() => readInitialState(getState(), {customCardId, sourceCardId}, t));

    const formik = useValidatedForm({initialValues, validationSchema: customCardSchema, onSubmit: saveCard});
    const draft = useMemo(() => ({id: customCardId, content: convertValuesToContent(formik.values), baseRecord}), [customCardId, formik.values, baseRecord]);

    /** Returns the store to its state before the editor opened. */
    const discardChanges = useCallback(
        () => dispatch(initialDraft ? setCustomCardDraft(initialDraft) : discardCustomCardDraft(customCardId)),
        [customCardId, dispatch, initialDraft],
    );

    useEffect(() => {
        if (formik.dirty) {
            dispatch(setCustomCardDraft(draft));
        } else {
            discardChanges();
        }
    }, [formik.dirty, draft, discardChanges, dispatch]);

    async function saveCard() {
        const {name} = draft.content;
        // An unedited copy of a catalog card has no stored draft yet.
        dispatch(setCustomCardDraft(draft));
        const record = await saveRecord({recordType: CUSTOM_CARD, ...draft, signInNotice: t('editor.signInNotice', {name})});
        if (record) {
            dispatch(discardCustomCardDraft(customCardId));
            showToast({message: t(selectIsOnline(getState()) ? 'editor.saved' : 'editor.savedOffline', {name})});
        }
        return record !== null;
    }

    return {
        formik,
        content: draft.content,
        isNewCard: !initialDraft && !baseRecord,
        isSaved: Boolean(baseRecord) && baseRecord.syncState !== 'conflict' && !initialDraft && !formik.dirty,
        hasRestoredChanges: Boolean(initialDraft?.baseRecord),
        discardChanges,
    };
}

import {useFormik} from 'formik';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {rosterSchema} from 'core/roster/rosterSchema';
import {useShowToast} from 'app/providers/ToastProvider';
import {editRosterDraft} from 'app/store/rosterThunks';
import {selectIsOnline} from 'app/store/statusSlice';
import {useSaveRoster} from '../useSaveRoster';

/** The Formik state of a roster's name, affiliation and format. Each change is written to the draft too, so that it survives a restart. */
export function useRosterForm({id, content}, roster) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const saveRoster = useSaveRoster();
    const showToast = useShowToast();
    const {name, affiliationId, formatId} = content;

    async function submitRoster() {
        const record = await saveRoster(id);
        if (record?.visibility === 'public' && roster.status !== 'valid') {
            showToast({tone: 'info', message: t('editor.savedHidden')});
        } else if (record) {
            showToast({message: t(isOnline ? 'editor.saved' : 'editor.savedOffline')});
        }
        return record;
    }

    const formik = useFormik({initialValues: {name, affiliationId, formatId}, validationSchema: rosterSchema, onSubmit: submitRoster});
    const {values, errors, submitCount, setValues} = formik;

    // A sync, a save and "Discard changes" also change the content.
    useEffect(() => {
        setValues({name, affiliationId, formatId});
    }, [name, affiliationId, formatId, setValues]);

    return {
        values,
        /** An empty name is no error until the player saves. */
        nameErrorCode: errors.name === 'name_required' && submitCount === 0 ? undefined : errors.name,
        /** Resolves with the saved record, or with a falsy value if nothing was saved. */
        submitForm: formik.submitForm,
        hasErrors: !formik.isValid,

        setField(field, value) {
            formik.setFieldValue(field, value, false);
            dispatch(editRosterDraft(id, (currentContent) => ({...currentContent, [field]: value})));
        },
    };
}

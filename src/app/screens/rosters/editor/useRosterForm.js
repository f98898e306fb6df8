import {useEffect, useEffectEvent} from 'react';
import {shallowEqual, useDispatch} from 'react-redux';
import {useValidatedForm} from 'app/hooks/useValidatedForm';
import {editRosterDraft} from 'app/store/rosterThunks';
import {rosterSchema} from 'core/roster/rosterSchema';
import {useSubmitRoster} from '../useSubmitRoster';

/** The Formik state of a roster's name, affiliation and format. Each change is written to the draft too, so that it survives a restart. */
export function useRosterForm({id, content}) {
    const dispatch = useDispatch();
    const submitRoster = useSubmitRoster();
    const {name, affiliationId, formatId} = content;
    const formik = useValidatedForm({initialValues: {name, affiliationId, formatId}, validationSchema: rosterSchema, onSubmit: () => submitRoster(id)});
    const {values, errors, submitCount} = formik;

    const setChangedValues = useEffectEvent((newValues) => {
        if (!shallowEqual(newValues, values)) {
            formik.setValues(newValues);
        }
    });

    // A sync, a save and "Discard changes" also change the content.
    useEffect(() => {
        setChangedValues({name, affiliationId, formatId});
    }, [name, affiliationId, formatId]);

    return {
        values,
        /** An empty name is no error until the player saves. */
        nameErrorCode: errors.name === 'name_required' && submitCount === 0 ? undefined : errors.name,
        /** Resolves with the saved record, or with a falsy value if nothing was saved. */
        submitForm: formik.submitForm,
        hasErrors: !formik.isValid,

        setField(field, value) {
            formik.setFieldValue(field, value);
            dispatch(editRosterDraft(id, (currentContent) => ({...currentContent, [field]: value})));
        },
    };
}

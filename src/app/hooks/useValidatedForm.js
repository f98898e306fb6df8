import {useFormik, validateYupSchema, yupToFormErrors} from 'formik';
import {useEffect} from 'react';

/** A `useFormik` whose errors follow its values. Formik's `validateOnChange` toggles `isValidating`, which renders the form twice a keystroke. */
export function useValidatedForm({initialValues, validationSchema, onSubmit}) {
    const formik = useFormik({initialValues, validationSchema, onSubmit, validateOnChange: false});
    const {values, setErrors} = formik;

    useEffect(() => {
        validateYupSchema(values, validationSchema).then(
            () => setErrors({}),
            (error) => setErrors(yupToFormErrors(error)),
        );
    }, [values, validationSchema, setErrors]);

    return formik;
}

import {useField, useFormikContext} from 'formik';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {countCodePoints} from 'server/domain/limits';

/**
 * Returns the TextField props of the form field `name`. The input takes the focus when the form's `status.fieldToFocus` names it.
 * Text over `maxLength` is an error and is not cut off, so a paste loses nothing. `normalizeText` returns the text as it is saved.
 */
export function useFormTextField(name, maxLength, normalizeText) {
    const {t} = useTranslation('customCards');
    const {status, setStatus} = useFormikContext();
    const [{value}, {error, touched: isTouched}, {setValue}] = useField(name);
    const inputRef = useRef(null);
    // Saving marks every field as touched, so an empty name is no error before that.
    const isErrorVisible = error === 'too_long' || (Boolean(error) && isTouched);

    useEffect(() => {
        if (status?.fieldToFocus === name) {
            inputRef.current.focus();
            setStatus(undefined);
        }
    }, [name, status, setStatus]);

    return {
        ref: inputRef,
        value,
        onChangeText: setValue,
        detail: `${countCodePoints(normalizeText(value))}/${maxLength}`,
        error: isErrorVisible && t(`editor.errors.${error}`, {maxLength}),
    };
}

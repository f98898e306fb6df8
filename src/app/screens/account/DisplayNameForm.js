import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from 'app/components/Button';
import {TextField} from 'app/components/TextField';
import {useRequest} from 'app/hooks/useRequest';
import {updateDisplayName} from 'app/sync/accountThunks';
import {normalizeName} from 'core/sync/normalizeName';
import {countCodePoints, MAX_DISPLAY_NAME_LENGTH} from 'server/domain/limits';
import {RequestError} from './RequestError';

export function DisplayNameForm({displayName, onSave}) {
    const {t} = useTranslation('account');
    const {isPending, error, sendRequest} = useRequest();
    const form = useFormik({
        initialValues: {name: displayName},
        validate: validateName,
        onSubmit: ({name}) => sendRequest(updateDisplayName(normalizeName(name)), {onSuccess: onSave}),
    });

    function validateName({name}) {
        const length = countCodePoints(normalizeName(name));
        if (length === 0) {
            return {name: t('displayName.required')};
        }
        return length > MAX_DISPLAY_NAME_LENGTH ? {name: t('displayName.tooLong', {maxLength: MAX_DISPLAY_NAME_LENGTH})} : {};
    }

    return (
        <>
            <TextField
                label={t('displayName.label')}
                detail={`${countCodePoints(normalizeName(form.values.name))}/${MAX_DISPLAY_NAME_LENGTH}`}
                value={form.values.name}
                error={form.submitCount > 0 && form.errors.name}
                autoFocus
                selectTextOnFocus
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                onChangeText={form.handleChange('name')}
                onSubmitEditing={form.submitForm}
            />
            {error && <RequestError error={error} />}
            <Button label={t('displayName.save')} isLoading={isPending} style={styles.button} onPress={form.submitForm} />
        </>
    );
}

const styles = StyleSheet.create({
    button: {marginTop: 8},
});

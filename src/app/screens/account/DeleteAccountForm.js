import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from 'app/components/Button';
import {TextField} from 'app/components/TextField';
import {useRequest} from 'app/hooks/useRequest';
import {useShowToast} from 'app/providers/ToastProvider';
import {deleteAccount} from 'app/sync/accountThunks';
import {RequestError} from './RequestError';

export function DeleteAccountForm() {
    const {t} = useTranslation('account');
    const showToast = useShowToast();
    const {isPending, error, sendRequest} = useRequest();
    const [text, setText] = useState('');
    const keyword = t('deletion.keyword');

    const handleDelete = () => sendRequest(deleteAccount(), {onSuccess: () => showToast({message: t('deletion.done')})});

    return (
        <>
            <TextField
                label={t('deletion.label', {keyword})}
                value={text}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
                onChangeText={setText}
            />
            {error && <RequestError error={error} />}
            <Button
                variant="destructive"
                label={t('deletion.confirm')}
                isDisabled={text.trim().toUpperCase() !== keyword}
                isLoading={isPending}
                style={styles.button}
                onPress={handleDelete}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: {marginTop: 8},
});

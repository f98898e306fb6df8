import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from 'app/components/Button';
import {TextField} from 'app/components/TextField';
import {RequestError} from './RequestError';

export function DeleteAccountForm({isPending, error, onDelete}) {
    const {t} = useTranslation('account');
    const [text, setText] = useState('');
    const keyword = t('deletion.keyword');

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
                label={t(isPending ? 'deletion.pending' : 'deletion.confirm')}
                isDisabled={text.trim().toUpperCase() !== keyword}
                isLoading={isPending}
                style={styles.button}
                onPress={onDelete}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: {marginTop: 8},
});

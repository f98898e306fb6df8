import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'app/components/Button';
import {pushUserData} from 'app/sync/syncThunks';
import {SignOutDialog} from './SignOutDialog';

export function SignOutButton() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const [isConfirming, setIsConfirming] = useState(false);

    // The dialog's count of unsynced changes falls to zero if this last push succeeds.
    function handlePress() {
        dispatch(pushUserData());
        setIsConfirming(true);
    }

    return (
        <>
            <Button variant="secondary" label={t('signOut.open')} onPress={handlePress} style={styles.button} />
            {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: {marginTop: 8},
});

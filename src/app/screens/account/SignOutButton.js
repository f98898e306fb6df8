import size from 'lodash/size';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCustomCardDraftsById} from 'app/store/customCardDraftsSlice';
import {selectUnsyncedChanges} from 'app/store/recordSelectors';
import {selectRosterDraftsById} from 'app/store/rosterDraftsSlice';
import {signOut} from 'app/sync/accountThunks';
import {pushUserData} from 'app/sync/syncThunks';

const selectDraftCount = (state) => size(selectRosterDraftsById(state)) + size(selectCustomCardDraftsById(state));

export function SignOutButton() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const unsyncedCount = useSelector(selectUnsyncedChanges).length;
    const draftCount = useSelector(selectDraftCount);
    const [isConfirming, setIsConfirming] = useState(false);

    // The warning's count falls to zero if this last push succeeds.
    function handlePress() {
        dispatch(pushUserData());
        setIsConfirming(true);
    }

    async function handleConfirm() {
        await dispatch(signOut());
        showToast({message: t('signOut.done')});
    }

    return (
        <>
            <Button variant="secondary" label={t('signOut.open')} onPress={handlePress} style={styles.button} />
            <ConfirmDialog
                isOpen={isConfirming}
                title={t('signOut.title', {count: unsyncedCount})}
                message={[t('signOut.message', {count: unsyncedCount}), draftCount > 0 && t('signOut.drafts', {count: draftCount})].filter(Boolean).join(' ')}
                confirmLabel={t(unsyncedCount > 0 ? 'signOut.confirmLoss' : 'signOut.open')}
                onConfirm={handleConfirm}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: {marginTop: 8},
});

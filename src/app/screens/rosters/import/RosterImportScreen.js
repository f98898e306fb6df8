import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {Screen} from 'app/components/Screen';
import {StackHeader} from 'app/components/StackHeader';
import {useShowToast} from 'app/providers/ToastProvider';
import {createRosterDraft} from 'app/store/rosterThunks';
import {PasteStep} from './PasteStep';
import {ReviewStep} from './ReviewStep';

export function RosterImportScreen({leaveGuard, onBack, onOpenEntry, onOpenRoster}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const [text, setText] = useState('');
    const [isReviewing, setIsReviewing] = useState(false);
    const {setIsEnabled, isLeavePending, cancelLeave, leave} = leaveGuard;
    const hasText = text.trim() !== '';

    useEffect(() => setIsEnabled(hasText), [hasText, setIsEnabled]);

    // Going back from the review returns to the text.
    useEffect(() => {
        if (isLeavePending && isReviewing) {
            cancelLeave();
            setIsReviewing(false);
        }
    }, [isLeavePending, isReviewing, cancelLeave]);

    function importRoster(content, cardCount) {
        leave();
        onOpenRoster(dispatch(createRosterDraft(content)));
        showToast({message: t('import.imported', {count: cardCount})});
    }

    return (
        <Screen>
            <StackHeader title={t(isReviewing ? 'import.reviewTitle' : 'importRoster')} onBack={onBack} />
            {isReviewing ? (
                <ReviewStep text={text} onEditText={() => setIsReviewing(false)} onImport={importRoster} onOpenEntry={onOpenEntry} />
            ) : (
                <PasteStep text={text} onChangeText={setText} onReview={() => setIsReviewing(true)} />
            )}
            <ConfirmDialog
                isOpen={isLeavePending && !isReviewing}
                title={t('import.discardTitle')}
                message={t('import.discardMessage')}
                confirmLabel={t('import.discard')}
                onConfirm={leave}
                onCancel={cancelLeave}
            />
        </Screen>
    );
}

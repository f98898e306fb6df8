import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {Screen} from 'app/components/Screen';
import {StackHeader} from 'app/components/StackHeader';
import {useServices} from 'app/providers/ServicesContext';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {createRosterDraft} from 'app/store/rosterThunks';
import {isCertainMatch} from 'core/roster/import/importItems';
import {readRosterText} from 'core/roster/import/readRosterText';
import {findShareSlug} from 'core/sharing/shareLinks';
import {PasteStep} from './PasteStep';
import {ReviewStep} from './ReviewStep';

export function RosterImportScreen({leaveGuard, onBack, onOpenEntry, onOpenRoster, onOpenSharedRoster}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const {api} = useServices();
    const showToast = useShowToast();
    const catalog = useSelector(selectCatalog);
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

    /** A share link opens the viewer, which can copy the roster. That discards the text, so a list beside the link takes precedence. */
    function reviewText() {
        const slug = findShareSlug(text, api.baseUrl);
        if (slug && !readRosterText(text, catalog, []).items.some(isCertainMatch)) {
            leave();
            onOpenSharedRoster(slug);
        } else {
            setIsReviewing(true);
        }
    }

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
                <PasteStep text={text} onChangeText={setText} onReview={reviewText} />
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

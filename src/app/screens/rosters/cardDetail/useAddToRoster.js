import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {insertReference} from 'core/roster/editRoster';
import {getEntryReference} from 'core/roster/entryReferences';
import {createRosterContent} from 'core/roster/rosterContent';
import {useShowToast} from 'app/providers/ToastProvider';
import {addToRosterDraft, createRosterDraft} from 'app/store/rosterThunks';
import {describeRefusal, getRosterTitle} from '../describeRoster';
import {useSaveRoster} from '../useSaveRoster';

export function useAddToRoster(entry, onOpenRoster) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const saveRoster = useSaveRoster();
    const showToast = useShowToast();
    const reference = getEntryReference(entry);

    /** A roster with other unsaved changes stays a draft, so that only the player saves those. */
    async function confirmAddition({id, content, draft}) {
        if (draft || (await saveRoster(id))) {
            showToast({message: t('cardDetail.added', {name: getRosterTitle(content, t)}), action: {label: t('open'), onPress: () => onOpenRoster(id)}});
        }
    }

    return {
        /** Returns whether the roster accepted the card. */
        addToRoster(workingCopy) {
            const refusal = dispatch(addToRosterDraft(workingCopy.id, reference));
            if (refusal) {
                showToast({tone: 'error', message: describeRefusal(refusal, entry.name, t)});
            } else {
                confirmAddition(workingCopy);
            }
            return !refusal;
        },

        addToNewRoster() {
            const affiliationId = entry.ledAffiliationIds[0] ?? (entry.affiliationIds.length === 1 ? entry.affiliationIds[0] : null);
            onOpenRoster(dispatch(createRosterDraft(insertReference(createRosterContent({affiliationId}), reference))));
        },
    };
}

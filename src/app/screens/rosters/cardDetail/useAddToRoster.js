import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectResolvedRoster, selectWorkingCopy} from 'app/store/rosterSelectors';
import {addToRosterDraft, createRosterDraft} from 'app/store/rosterThunks';
import {insertReference} from 'core/roster/editRoster';
import {getEntryReference} from 'core/roster/entryReferences';
import {createRosterContent} from 'core/roster/rosterContent';
import {describeInvalidity, describeRefusal, getRosterTitle} from '../describeRoster';
import {useSaveRoster} from '../useSaveRoster';

export function useAddToRoster(entry, onOpenRoster) {
    const {t} = useTranslation('rosters');
    const {dispatch, getState} = useStore();
    const saveRoster = useSaveRoster();
    const showToast = useShowToast();
    const reference = getEntryReference(entry);

    function describeAddition(roster, savedRecord) {
        const name = getRosterTitle(roster, t);
        if (roster.status !== 'invalid') {
            return {message: t('cardDetail.added', {name})};
        }
        const messageKey = savedRecord?.visibility === 'public' ? 'cardDetail.addedHidden' : 'cardDetail.addedInvalid';
        return {tone: 'info', message: t(messageKey, {name, reason: describeInvalidity(roster, selectCatalog(getState()), t)})};
    }

    /** A roster with other unsaved changes stays a draft, so that only the player saves those. */
    async function confirmAddition({id, draft}) {
        const roster = selectResolvedRoster(getState(), selectWorkingCopy(getState(), id).content);
        const savedRecord = draft ? null : await saveRoster(id);
        if (draft || savedRecord) {
            showToast({...describeAddition(roster, savedRecord), action: {label: t('open'), onPress: () => onOpenRoster(id)}});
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

import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectResolvedRoster, selectWorkingCopy} from 'app/store/rosterSelectors';
import {finishRosterSave} from 'app/store/rosterThunks';
import {useSaveRecord} from 'app/sync/useSaveRecord';
import {prepareRosterContent} from 'core/roster/rosterContent';
import {ROSTER} from 'core/sync/recordTypes';

/**
 * Returns `saveRoster(rosterId)`, which saves the working copy of a roster that satisfies `rosterSchema`.
 * It resolves with the record, or with null after a cancelled sign-in or a failure that the player has been told about.
 */
export function useSaveRoster() {
    const {t} = useTranslation('rosters');
    const store = useStore();
    const saveRecord = useSaveRecord();

    return async function saveRoster(rosterId) {
        const {content: workingContent, draft} = selectWorkingCopy(store.getState(), rosterId);
        // A write that changed only `catalogVersion` could win a conflict against another device's real edit.
        const hasChanges = Boolean(draft) || selectResolvedRoster(store.getState(), workingContent).hasUpdatedCard;
        const content = hasChanges ? prepareRosterContent(workingContent, selectCatalog(store.getState())) : workingContent;
        const signInNotice = t('editor.signInNotice', {name: content.name});
        const record = await saveRecord({recordType: ROSTER, id: rosterId, content, baseRecord: draft?.baseRecord, signInNotice});
        if (record) {
            store.dispatch(finishRosterSave(draft, record));
        }
        return record;
    };
}

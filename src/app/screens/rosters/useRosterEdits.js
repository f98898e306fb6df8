import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {findReferenceIndex, moveCharacter, removeReference} from 'core/roster/editRoster';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {addToRosterDraft, editRosterDraft} from 'app/store/rosterThunks';
import {describeRefusal, getItemName} from './describeRoster';

/** Returns stable functions that edit a roster's draft. An `item` is `{reference, entry}`. */
export function useRosterEdits(rosterId) {
    const {t} = useTranslation('rosters');
    const {dispatch, getState} = useStore();
    const showToast = useShowToast();

    return useMemo(() => {
        const findItemIndex = ({reference}) => findReferenceIndex(selectWorkingCopy(getState(), rosterId).content, reference);
        const removeItem = ({reference}) => dispatch(editRosterDraft(rosterId, (content) => removeReference(content, reference)));

        function addItem(item, index) {
            const refusal = dispatch(addToRosterDraft(rosterId, item.reference, index));
            if (refusal) {
                showToast({tone: 'error', message: describeRefusal(refusal, getItemName(item, t), t)});
            }
        }

        return {
            toggleItem: (item) => (findItemIndex(item) === -1 ? addItem(item) : removeItem(item)),
            moveItem: (fromIndex, toIndex) => dispatch(editRosterDraft(rosterId, (content) => moveCharacter(content, fromIndex, toIndex))),

            removeItemWithUndo(item) {
                const index = findItemIndex(item);
                removeItem(item);
                showToast({message: t('editor.removed', {name: getItemName(item, t)}), action: {label: t('common:undo'), onPress: () => addItem(item, index)}});
            },
        };
    }, [dispatch, getState, rosterId, showToast, t]);
}

import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useDoubleTapGuard} from 'app/hooks/useDoubleTapGuard';
import {useScreenBlurHandler} from 'app/hooks/useScreenBlurHandler';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {addToRosterDraft, editRosterDraft} from 'app/store/rosterThunks';
import {findReferenceIndex, hasReference, moveCharacter, removeReference} from 'core/roster/editRoster';
import {isSameRosterContent} from 'core/roster/rosterContent';
import {describeRefusal, getItemName} from './describeRoster';

/** Returns stable functions that edit a roster's draft. An `item` is `{reference, entry}`. */
export function useRosterEdits(rosterId) {
    const {t} = useTranslation('rosters');
    const {dispatch, getState} = useStore();
    const showToast = useShowToast();
    const [removalCount, setRemovalCount] = useState(0);
    const isSecondTap = useDoubleTapGuard(removalCount);
    const hideUndoToastRef = useRef(null);

    // Once the editor is closed or covered, Undo would edit a roster that the player cannot see.
    useEffect(() => () => hideUndoToastRef.current?.(), []);
    useScreenBlurHandler(() => hideUndoToastRef.current?.());

    return useMemo(() => {
        const getContent = () => selectWorkingCopy(getState(), rosterId)?.content;
        const editContent = (updateContent) => dispatch(editRosterDraft(rosterId, updateContent));
        const removeItem = ({reference}) => editContent((content) => removeReference(content, reference));

        function addItem(item, index) {
            const refusal = dispatch(addToRosterDraft(rosterId, item.reference, index));
            if (refusal) {
                showToast({tone: 'error', message: describeRefusal(refusal, getItemName(item, t), t)});
            }
        }

        function removeItemWithUndo(item) {
            // A removal moves the next row's Remove button under the finger.
            if (isSecondTap()) {
                return;
            }
            setRemovalCount((count) => count + 1);
            const contentBefore = getContent();
            removeItem(item);
            const contentAfter = getContent();

            // An immediate Undo restores even a roster that was over its limit. After other edits, it is an ordinary addition.
            function undoRemoval() {
                if (isSameRosterContent(getContent(), contentAfter)) {
                    editContent(() => contentBefore);
                } else {
                    addItem(item, findReferenceIndex(contentBefore, item.reference));
                }
            }

            hideUndoToastRef.current = showToast({
                message: t('editor.removed', {name: getItemName(item, t)}),
                action: {label: t('common:undo'), onPress: undoRemoval},
            });
        }

        return {
            toggleItem: (item) => (hasReference(getContent(), item.reference) ? removeItem(item) : addItem(item)),
            moveItem: (fromIndex, toIndex) => editContent((content) => moveCharacter(content, fromIndex, toIndex)),
            removeItemWithUndo,
        };
    }, [dispatch, getState, isSecondTap, rosterId, showToast, t]);
}

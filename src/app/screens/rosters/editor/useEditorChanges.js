import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {discardRosterDraft, setRosterDraft} from 'app/store/rosterDraftsSlice';
import {isSameRosterContent} from 'core/roster/rosterContent';

/** Tracks the changes made since the editor opened or last saved. Discarding them leaves a draft that was kept earlier intact. */
export function useEditorChanges({id, draft}) {
    const dispatch = useDispatch();
    const [initialDraft, setInitialDraft] = useState(draft);
    if (initialDraft && !draft) {
        setInitialDraft(undefined);
    }

    return {
        hasChanges: Boolean(draft) && !(initialDraft && isSameRosterContent(draft.content, initialDraft.content)),
        discardChanges: () => dispatch(initialDraft ? setRosterDraft(initialDraft) : discardRosterDraft(id)),
    };
}

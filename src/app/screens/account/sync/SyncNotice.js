import {useContext, useState} from 'react';
import {useSelector} from 'react-redux';
import {OverlayCountContext} from 'app/providers/OverlayProvider';
import {selectSessionEndReason} from 'app/store/signInPromptSlice';
import {selectConflicts} from 'app/store/syncStatusSlice';
import {ConflictDialog} from './ConflictDialog';
import {SessionEndDialog} from './SessionEndDialog';

/** Shows what a sync has to report, one dialog at a time. A sync can end at any moment, so the dialog waits while another overlay is open. */
export function SyncNotice() {
    const conflicts = useSelector(selectConflicts);
    const sessionEndReason = useSelector(selectSessionEndReason);
    const hasConflicts = conflicts.length > 0;
    const isOpen = useExclusiveOverlay(hasConflicts || sessionEndReason !== null);

    if (!isOpen) {
        return null;
    }
    return hasConflicts ? <ConflictDialog conflicts={conflicts} /> : <SessionEndDialog reason={sessionEndReason} />;
}

/** Returns whether the caller's overlay is open: while `isRequested`, and no other overlay is. */
function useExclusiveOverlay(isRequested) {
    const [wasOpen, setWasOpen] = useState(false);
    const otherOverlayCount = useContext(OverlayCountContext) - (wasOpen ? 1 : 0);
    const isOpen = isRequested && otherOverlayCount <= 0;

    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
    }
    return isOpen;
}

import {ConflictDialog} from './ConflictDialog';
import {SessionExpiredDialog} from './SessionExpiredDialog';
import {SignInOverlay} from './signIn/SignInOverlay';

/** The prompts that can appear over any screen. */
export function AccountOverlays() {
    return (
        <>
            <ConflictDialog />
            <SessionExpiredDialog />
            <SignInOverlay />
        </>
    );
}

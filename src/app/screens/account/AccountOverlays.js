import {SignInOverlay} from './signIn/SignInOverlay';
import {SyncNotice} from './sync/SyncNotice';

/** The prompts that can appear over any screen. */
export function AccountOverlays() {
    return (
        <>
            <SyncNotice />
            <SignInOverlay />
        </>
    );
}

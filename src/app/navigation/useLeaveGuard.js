import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';

/**
 * Lets a screen ask before it closes. While the screen keeps the guard enabled, the back button and the back gesture
 * set `isLeavePending` instead. `leave` closes the screen without asking.
 *
 * @returns {{setIsEnabled: (isEnabled: boolean) => void, isLeavePending: boolean, cancelLeave: () => void, leave: () => void}}
 */
export function useLeaveGuard() {
    const navigation = useNavigation();
    const [isEnabled, setIsEnabled] = useState(false);
    const [pendingAction, setPendingAction] = useState(null);
    const isLeavingRef = useRef(false);

    usePreventRemove(isEnabled, ({data: {action}}) => (isLeavingRef.current ? navigation.dispatch(action) : setPendingAction(action)));

    return useMemo(
        () => ({
            setIsEnabled,
            isLeavePending: pendingAction !== null,
            cancelLeave: () => setPendingAction(null),
            leave() {
                isLeavingRef.current = true;
                setPendingAction(null);
                if (pendingAction) {
                    navigation.dispatch(pendingAction);
                } else if (navigation.isFocused()) {
                    // From a screen that is already closed or covered, `goBack` would close another one.
                    navigation.goBack();
                }
            },
        }),
        [navigation, pendingAction],
    );
}

import Sun from 'lucide-react-native/icons/sun';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';
import {useServices} from 'app/providers/ServicesContext';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectIsKeepAwakeEnabled, setKeepAwakeEnabled} from 'app/store/readingSlice';
import {useIsCompact} from '../reader/useIsCompact';

/** Keeps the screen on while the setting is enabled and its own screen is focused. */
export function KeepAwakeToggle() {
    const {t} = useTranslation('rules');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const {keepAwake} = useServices();
    const isEnabled = useSelector(selectIsKeepAwakeEnabled);
    const isFocused = useIsScreenFocused();
    const isCompact = useIsCompact();

    useEffect(() => {
        if (!isEnabled || !isFocused) {
            return undefined;
        }
        keepAwake.activate();
        return () => keepAwake.deactivate();
    }, [isEnabled, isFocused, keepAwake]);

    function handlePress() {
        dispatch(setKeepAwakeEnabled(!isEnabled));
        // A compact chip has no label to say what changed.
        if (isCompact) {
            showToast({message: t(isEnabled ? 'cheatsheets.keepAwakeOff' : 'cheatsheets.keptAwake'), tone: 'info'});
        }
    }

    const label = t(isEnabled ? 'cheatsheets.keptAwake' : 'cheatsheets.keepAwake');

    return (
        <Chip
            role="switch"
            aria-label={label}
            aria-checked={isEnabled}
            icon={Sun}
            label={isCompact ? undefined : label}
            isSelected={isEnabled}
            onPress={handlePress}
            style={styles.chip}
        />
    );
}

const styles = StyleSheet.create({
    chip: {marginRight: 8},
});

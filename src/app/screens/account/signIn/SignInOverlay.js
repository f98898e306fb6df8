import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';
import {Overlay} from 'app/components/Overlay';
import {closeSignInPrompt, selectSignInPrompt} from 'app/store/signInPromptSlice';
import {ANIMATION_DURATION_MS} from 'app/theme/tokens';
import {SignInScreen} from './SignInScreen';

const ENTRANCE_DISTANCE = 48;

/** Sign-in is an overlay and not a route, so that it also covers a sheet, and the screen that asked for it stays as it is. */
export function SignInOverlay() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {isOpen, notice} = useSelector(selectSignInPrompt);
    const progress = useSharedValue(0);
    const entranceStyle = useAnimatedStyle(() => ({opacity: progress.get(), transform: [{translateY: ENTRANCE_DISTANCE * (1 - progress.get())}]}));

    useEffect(() => {
        progress.set(isOpen ? withTiming(1, {duration: ANIMATION_DURATION_MS}) : 0);
    }, [isOpen, progress]);

    const handleClose = () => dispatch(closeSignInPrompt());

    if (!isOpen) {
        return null;
    }
    return (
        <Overlay label={t('signIn.open')} onClose={handleClose}>
            <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
                <SignInScreen notice={notice} onClose={handleClose} />
            </Animated.View>
        </Overlay>
    );
}

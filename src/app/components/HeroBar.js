import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGutterWidth} from 'app/hooks/useGutterWidth';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';
import {createStylesHook} from 'app/theme/createStylesHook';
import {IconButton} from './IconButton';
import {STACK_HEADER_HEIGHT} from './StackHeader';
import {Text} from './Text';

/** The buttons over a HeroHeader. When `isCollapsed`, they sit on a bar with the title. `backgroundOpacity` is a shared value. */
export function HeroBar({title, isCollapsed, backgroundOpacity, onBack, renderActions}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isScreenFocused = useIsScreenFocused();
    // On a tablet the status bar's items lie over the screen's background, on either side of the hero.
    const isFullWidth = useGutterWidth() === 0;
    const fadeStyle = useAnimatedStyle(() => ({opacity: backgroundOpacity.get()}));
    const buttonVariant = isCollapsed ? 'plain' : 'onArt';

    return (
        <View style={[styles.bar, !isCollapsed && styles.expandedBar, {height: insets.top + STACK_HEADER_HEIGHT, paddingTop: insets.top}]}>
            {isScreenFocused && isFullWidth && !isCollapsed && <StatusBar barStyle="light-content" />}
            <Animated.View style={[styles.background, fadeStyle]} />
            <IconButton icon={ChevronLeft} iconSize={isCollapsed ? 26 : 22} variant={buttonVariant} label={t('back')} onPress={onBack} />
            {isCollapsed && (
                <Text variant="heading" maxScale={1.3} numberOfLines={1} style={styles.title}>
                    {title}
                </Text>
            )}
            <View style={styles.actions}>{renderActions?.({buttonVariant, isCollapsed})}</View>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    bar: {position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, paddingHorizontal: 10, flexDirection: 'row', alignItems: 'center', gap: 2},
    expandedBar: {pointerEvents: 'box-none'},
    background: {position: 'absolute', inset: 0, borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background, pointerEvents: 'none'},
    title: {flex: 1, marginRight: 6},
    actions: {marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 4},
}));

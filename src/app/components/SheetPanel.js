import BottomSheet, {BottomSheetScrollView, BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {TextInputContext} from './InputBox';
import {ScreenFooter} from './ScreenFooter';
import {Text} from './Text';

export const SHEET_ANIMATION_DURATION_MS = 250;

const ANIMATION_CONFIG = {duration: SHEET_ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)};

/** The sliding part of a Sheet. */
export function SheetPanel({isOpen, onClose, onOpened, scrollRef, title, headerAction, footer, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const marginHorizontal = (useWindowDimensions().width - useContentWidth()) / 2;
    const sheetRef = useRef(null);
    const [footerHeight, setFooterHeight] = useState(0);

    useEffect(() => {
        if (!isOpen) {
            sheetRef.current.close();
        }
    }, [isOpen]);

    // The library sizes the sheet by its scroll content alone, so the content reserves the footer's height and the footer overlaps it.
    const paddingBottom = footer ? footerHeight : insets.bottom + SCREEN_MARGIN;

    return (
        <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enablePanDownToClose
            onChange={(snapIndex) => snapIndex === 0 && onOpened?.()}
            keyboardBlurBehavior="restore"
            topInset={insets.top + TOUCH_TARGET_SIZE}
            style={{marginHorizontal}}
            onClose={isOpen ? onClose : undefined}>
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
                <View style={[styles.content, {paddingBottom}]}>
                    {Boolean(title) && (
                        <View style={styles.header}>
                            <Text role="heading" variant="heading" style={styles.title}>
                                {title}
                            </Text>
                            {headerAction}
                        </View>
                    )}
                    <TextInputContext value={BottomSheetTextInput}>{children}</TextInputContext>
                </View>
            </BottomSheetScrollView>
            {footer && (
                <ScreenFooter onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height)} style={[styles.footer, {marginTop: -footerHeight}]}>
                    {footer}
                </ScreenFooter>
            )}
        </BottomSheet>
    );
}

/** The library's own background and handle are announced as unlabelled sliders. */
function SheetBackground({style}) {
    const styles = useStyles();
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    const styles = useStyles();
    return <View style={styles.handle} />;
}

const useStyles = createStylesHook(({colors}) => ({
    background: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface},
    handle: {alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: RADIUS.pill, backgroundColor: colors.border},
    content: {paddingHorizontal: SCREEN_MARGIN, gap: GAP},
    header: {minHeight: TOUCH_TARGET_SIZE, marginBottom: -6, flexDirection: 'row', alignItems: 'center', gap: GAP},
    title: {flex: 1},
    footer: {borderTopWidth: 0},
}));

import BottomSheet, {BottomSheetScrollView, BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGutterWidth} from 'app/hooks/useGutterWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {ActionBar} from './ActionBar';
import {TextInputContext} from './InputBox';
import {SheetHandle, SheetHeaderContext} from './SheetHandle';

export const SHEET_ANIMATION_DURATION_MS = 250;

const ANIMATION_CONFIG = {duration: SHEET_ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)};

/** The sliding part of a Sheet. */
export function SheetPanel({isOpen, onClose, onOpened, scrollRef, title, headerAction, footer, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const marginHorizontal = useGutterWidth();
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
        <SheetHeaderContext value={{title, headerAction}}>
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
                        <TextInputContext value={BottomSheetTextInput}>{children}</TextInputContext>
                    </View>
                </BottomSheetScrollView>
                {footer && (
                    <ActionBar onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height)} style={{marginTop: -footerHeight}}>
                        {footer}
                    </ActionBar>
                )}
            </BottomSheet>
        </SheetHeaderContext>
    );
}

/** The library's own background is announced as an unlabelled slider. */
function SheetBackground({style}) {
    const styles = useStyles();
    return <View style={[style, styles.background]} />;
}

const useStyles = createStylesHook(({colors}) => ({
    background: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface},
    content: {paddingHorizontal: SCREEN_MARGIN, gap: GAP},
}));

import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {ENTRY_TYPES} from 'core/catalog/entries';

const TAB_PADDING = 6;
const MAX_FONT_SIZE = 18;
const MAX_LABEL_SCALE = 1.6;
/** The total width of the five labels, in ems. */
const LABELS_WIDTH = 16.4;

/** At the default text size, the labels shrink until all five fit the screen. */
function useLabelStyle() {
    const {textScale} = useTheme();
    const availableWidth = useContentWidth() - 2 * SCREEN_MARGIN - 2 * TAB_PADDING * (ENTRY_TYPES.length - 1);
    const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / LABELS_WIDTH) * Math.min(textScale, MAX_LABEL_SCALE);
    return {fontSize, lineHeight: Math.round(fontSize * 1.25)};
}

/** The five segments. They scroll sideways with large text. */
export function SegmentTabs({segment, onChange}) {
    const {t} = useTranslation('catalog');
    const styles = useStyles();
    const labelStyle = useLabelStyle();
    const scrollViewRef = useRef(null);
    const tabOffsetsRef = useRef({});

    /** The end of the previous tab stays visible, so that it can be tapped. */
    function revealTab(entryType, isAnimated) {
        scrollViewRef.current?.scrollTo({x: Math.max(0, tabOffsetsRef.current[entryType] - 2 * TOUCH_TARGET_SIZE), animated: isAnimated});
    }

    function handleTabLayout(entryType, {nativeEvent}) {
        tabOffsetsRef.current[entryType] = nativeEvent.layout.x;
        if (entryType === segment) {
            revealTab(entryType, false);
        }
    }

    function handleTabPress(entryType) {
        revealTab(entryType, true);
        onChange(entryType);
    }

    return (
        <View>
            <View style={styles.baseline} />
            <ScrollView
                ref={scrollViewRef}
                role="tablist"
                aria-label={t('segmentsLabel')}
                horizontal
                alwaysBounceHorizontal={false}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.tabs}>
                {ENTRY_TYPES.map((entryType) => (
                    <Touchable
                        key={entryType}
                        role="tab"
                        aria-selected={entryType === segment}
                        onLayout={(event) => handleTabLayout(entryType, event)}
                        onPress={() => handleTabPress(entryType)}
                        style={styles.tab}>
                        <Text variant="rowTitle" color={entryType === segment ? 'text' : 'textSecondary'} style={labelStyle}>
                            {t(`kinds.${entryType}`)}
                        </Text>
                        {entryType === segment && <View style={styles.underline} />}
                    </Touchable>
                ))}
            </ScrollView>
        </View>
    );
}

const useStyles = createStylesHook(({colors, isLargeText}) => ({
    baseline: {position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: 0, height: 1, backgroundColor: colors.border},
    tabs: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN - TAB_PADDING, justifyContent: 'space-between', gap: isLargeText ? 8 : 0},
    tab: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: TAB_PADDING, paddingVertical: 8, justifyContent: 'center'},
    underline: {position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 3, backgroundColor: colors.accent},
}));

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp, useSharedValue} from 'react-native-reanimated';
import {useGutterWidth} from 'app/hooks/useGutterWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS, SCREEN_MARGIN} from 'app/theme/tokens';
import {HeroBar} from './HeroBar';
import {ScreenScrollView} from './ScreenScrollView';

// The scroll offsets at which a HeroHeader's title reaches the bar.
const COLLAPSE_OFFSET = 56;
const LARGE_TEXT_COLLAPSE_OFFSET = 150;

const FADE_DISTANCE = 32;

/**
 * The scrolling body of a detail screen: `hero`, a HeroHeader of the given `color`, above the children. The hero collapses into a bar with `title`.
 * `renderActions({buttonVariant, isCollapsed})` returns what stands at the right of that bar.
 */
export function HeroScrollView({hero, title, color, onBack, renderActions, children, ...scrollViewProps}) {
    const collapseOffset = useTheme().isLargeText ? LARGE_TEXT_COLLAPSE_OFFSET : COLLAPSE_OFFSET;
    const hasGutters = useGutterWidth() > 0;
    const [isCollapsed, setIsCollapsed] = useState(false);
    const barOpacity = useSharedValue(0);

    function handleScroll({nativeEvent: {contentOffset}}) {
        barOpacity.set(clamp(1 + (contentOffset.y - collapseOffset) / FADE_DISTANCE, 0, 1));
        setIsCollapsed(contentOffset.y > collapseOffset);
    }

    return (
        <View style={styles.container}>
            <HeroBar title={title} isCollapsed={isCollapsed} backgroundOpacity={barOpacity} onBack={onBack} renderActions={renderActions} />
            <ScreenScrollView scrollEventThrottle={16} onScroll={handleScroll} {...scrollViewProps}>
                <View style={styles.hero}>
                    <View style={[styles.overscrollFill, {backgroundColor: color}]} />
                    <View style={hasGutters && styles.roundedHero}>{hero}</View>
                </View>
                {children}
            </ScreenScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1},
    hero: {marginHorizontal: -SCREEN_MARGIN},
    roundedHero: {borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet, overflow: 'hidden'},
    // Keeps the white status bar readable while iOS bounces past the top.
    overscrollFill: {position: 'absolute', left: 0, right: 0, bottom: '100%', height: 600},
});

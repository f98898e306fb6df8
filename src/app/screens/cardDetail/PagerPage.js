import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ScreenFocusContext, useIsScreenFocused} from 'app/providers/ScreenFocusContext';

/** One page of a Pager. To its content, a page that is only partly in view is an unfocused screen. */
export const PagerPage = memo(function PagerPageContent({item, index, isCurrent, position, pageStride, renderPage}) {
    const isScreenFocused = useIsScreenFocused();
    const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: (index - position.get()) * pageStride}]}));

    return (
        <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
            <ScreenFocusContext value={isScreenFocused && isCurrent}>{renderPage(item, index)}</ScreenFocusContext>
        </Animated.View>
    );
});

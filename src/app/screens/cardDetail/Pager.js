import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp, Easing, useAnimatedReaction, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {GAP} from 'app/theme/tokens';
import {PagerPage} from './PagerPage';

const TIMING_CONFIG = {duration: 240, easing: Easing.out(Easing.cubic)};
const ACTIVATION_DISTANCE = 20;
const SCROLL_TOLERANCE = 14;
/** The strip at the left edge that belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 28;
/** The fraction of a page that a drag, continued at its velocity for `PROJECTION_SECONDS`, must cover. */
const PAGE_CHANGE_THRESHOLD = 0.3;
const PROJECTION_SECONDS = 0.15;
const OVERDRAG_RATIO = 0.2;

/** Swipes between the pages of `items`, each with an `id`. A page is mounted only while it is current or in view. */
export function Pager({items, index, onIndexChange, renderPage}) {
    const pageStride = useContentWidth() + GAP;
    const position = useSharedValue(index);
    const [visibleIndexes, setVisibleIndexes] = useState([index]);
    const lastIndex = items.length - 1;

    useEffect(() => position.set(withTiming(index, TIMING_CONFIG)), [index, position]);

    useAnimatedReaction(
        () => [Math.floor(position.get()), Math.ceil(position.get())],
        (indexes, previousIndexes) => {
            if (previousIndexes && indexes.join() !== previousIndexes.join()) {
                scheduleOnRN(setVisibleIndexes, indexes);
            }
        },
    );

    const pan = Gesture.Pan()
        .enabled(lastIndex > 0)
        .hitSlop({left: -BACK_GESTURE_WIDTH})
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_TOLERANCE, SCROLL_TOLERANCE])
        .onChange(({changeX}) => {
            const isPastEnd = position.get() < 0 || position.get() > lastIndex;
            position.set(position.get() - (changeX / pageStride) * (isPastEnd ? OVERDRAG_RATIO : 1));
        })
        .onEnd(({translationX, velocityX}, isCompleted) => {
            const projectedOffset = -(translationX + velocityX * PROJECTION_SECONDS) / pageStride;
            const step = isCompleted && Math.abs(projectedOffset) > PAGE_CHANGE_THRESHOLD ? Math.sign(projectedOffset) : 0;
            const targetIndex = clamp(index + step, 0, lastIndex);

            position.set(withTiming(targetIndex, TIMING_CONFIG));
            if (targetIndex !== index) {
                scheduleOnRN(onIndexChange, targetIndex);
            }
        });

    const mountedIndexes = sortBy(union([index], visibleIndexes)).filter((pageIndex) => items[pageIndex]);

    return (
        <GestureDetector gesture={pan}>
            <View collapsable={false} style={styles.pager}>
                {mountedIndexes.map((pageIndex) => (
                    <PagerPage
                        key={items[pageIndex].id}
                        item={items[pageIndex]}
                        index={pageIndex}
                        isCurrent={pageIndex === index}
                        position={position}
                        pageStride={pageStride}
                        renderPage={renderPage}
                    />
                ))}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    pager: {flex: 1, overflow: 'hidden'},
});

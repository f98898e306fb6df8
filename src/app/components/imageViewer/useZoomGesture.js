import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS} from 'app/theme/tokens';
import {clampToViewport, IDENTITY_TRANSFORM, MIN_SCALE, zoomAroundPoint} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING_CONFIG = {duration: ANIMATION_DURATION_MS};

/** Pinch, pan and double tap for an image of `fittedSize`. A vertical drag of the unzoomed image calls `onDismiss`. */
export function useZoomGesture({fittedSize, viewportSize, onDismiss}) {
    const [isZoomed, setIsZoomed] = useState(false);
    const transform = useSharedValue(IDENTITY_TRANSFORM);
    const dismissOffset = useSharedValue(0);

    useAnimatedReaction(
        () => transform.get().scale > MIN_SCALE,
        (isScaled, wasScaled) => {
            if (isScaled !== wasScaled) {
                scheduleOnRN(setIsZoomed, isScaled);
            }
        },
    );

    const getZoomedTransform = (scale, point) => {
        'worklet';
        return clampToViewport(zoomAroundPoint(transform.get(), scale, point, viewportSize), fittedSize, viewportSize);
    };

    const toggleZoomAt = (point) => {
        'worklet';
        transform.set(withTiming(getZoomedTransform(transform.get().scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE, point), TIMING_CONFIG));
    };

    const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
        transform.set(getZoomedTransform(transform.get().scale * scaleChange, {x: focalX, y: focalY}));
    });

    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({changeX, changeY, numberOfPointers}) => {
            const {scale, x, y} = transform.get();
            if (scale > MIN_SCALE) {
                transform.set(clampToViewport({scale, x: x + changeX, y: y + changeY}, fittedSize, viewportSize));
            } else if (numberOfPointers === 1) {
                dismissOffset.set(dismissOffset.get() + changeY);
            }
        })
        .onEnd(() => {
            if (Math.abs(dismissOffset.get()) > DISMISS_DISTANCE) {
                scheduleOnRN(onDismiss);
            } else {
                dismissOffset.set(withTiming(0, TIMING_CONFIG));
            }
        });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(24)
        .onEnd(({x, y}) => toggleZoomAt({x, y}));

    const imageStyle = useAnimatedStyle(() => {
        const {scale, x, y} = transform.get();
        return {transform: [{translateX: x}, {translateY: y + dismissOffset.get()}, {scale}]};
    });
    const backdropStyle = useAnimatedStyle(() => ({opacity: Math.max(1 - Math.abs(dismissOffset.get()) / viewportSize.height, 0)}));

    return {
        gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
        imageStyle,
        backdropStyle,
        isZoomed,
        toggleZoom: () => toggleZoomAt({x: viewportSize.width / 2, y: viewportSize.height / 2}),
    };
}

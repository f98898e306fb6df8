import {clamp} from 'react-native-reanimated';

export const MIN_SCALE = 1;
const MAX_SCALE = 5;

/** `x` and `y` are the offset of the image's center from the viewport's center, in points. */
export const IDENTITY_TRANSFORM = {scale: MIN_SCALE, x: 0, y: 0};

/** Returns the largest size of the image's aspect ratio that fits the viewport. */
export function fitImageSize(imageSize, viewportSize) {
    const ratio = Math.min(viewportSize.width / imageSize.width, viewportSize.height / imageSize.height);
    return {width: imageSize.width * ratio, height: imageSize.height * ratio};
}

/** Changes the scale and keeps the part of the image under `point`, in viewport coordinates, in position. */
export function zoomAroundPoint(transform, requestedScale, point, viewportSize) {
    'worklet';
    const scale = clamp(requestedScale, MIN_SCALE, MAX_SCALE);
    const ratio = scale / transform.scale;
    const focusX = point.x - viewportSize.width / 2;
    const focusY = point.y - viewportSize.height / 2;

    return {scale, x: focusX + (transform.x - focusX) * ratio, y: focusY + (transform.y - focusY) * ratio};
}

/** Centers the image along an axis where it fits the viewport, and keeps its edges outside the viewport along the other. */
export function clampToViewport({scale, x, y}, fittedSize, viewportSize) {
    'worklet';
    const maxX = Math.max(fittedSize.width * scale - viewportSize.width, 0) / 2;
    const maxY = Math.max(fittedSize.height * scale - viewportSize.height, 0) / 2;

    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

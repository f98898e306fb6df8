import range from 'lodash/range';

const RAY_COUNT = 18;
const RAY_ANGLE = Math.PI / RAY_COUNT;

export const RAY_OPACITY = 0.11;
export const HALFTONE_OPACITY = 0.16;

/** Returns the SVG path of wedges that spread from a center to `radius`. */
export function createRaysPath(centerX, centerY, radius) {
    const formatPoint = (angle) => `${(centerX + radius * Math.cos(angle)).toFixed(1)} ${(centerY + radius * Math.sin(angle)).toFixed(1)}`;
    return range(0.5, 2 * RAY_COUNT, 2)
        .map((edgePosition) => `M${centerX} ${centerY}L${formatPoint(edgePosition * RAY_ANGLE)}L${formatPoint((edgePosition + 1) * RAY_ANGLE)}z`)
        .join('');
}

/** Returns the SVG path of a grid of dots that shrink from left to right. */
export function createHalftonePath(width, height, spacing) {
    const formatDot = (x, y, radius) => `M${x} ${y - radius}a${radius} ${radius} 0 1 0 .01 0z`;
    return range(spacing / 2, width, spacing)
        .flatMap((x) => range(spacing / 2, height, spacing).map((y) => formatDot(x, y, Number((0.3 * spacing * (1 - x / width)).toFixed(2)))))
        .join('');
}

import {createRequire} from 'node:module';

const iconSet = createRequire(import.meta.url)('@iconify-json/game-icons/icons.json');

const IMAGE_SIZE = 768;
const CENTER = IMAGE_SIZE / 2;
const RAY_COUNT = 18;
const DOT_SPACING = 24;
const MAX_DOT_RADIUS = 6;
const DEFAULT_EMBLEM_SCALE = 0.62;

function drawRays() {
    const halfWidth = IMAGE_SIZE * Math.tan(Math.PI / RAY_COUNT / 2);
    const outline = `M${CENTER} ${CENTER}l${-halfWidth} ${-IMAGE_SIZE}h${2 * halfWidth}z`;

    return Array.from({length: RAY_COUNT}, (_, index) => `<path d="${outline}" transform="rotate(${(index * 360) / RAY_COUNT} ${CENTER} ${CENTER})"/>`).join(
        '',
    );
}

/** Staggered dots whose radius grows with the distance from the center. */
function drawHalftone() {
    const cornerDistance = Math.hypot(CENTER, CENTER);
    const dots = [];

    for (let rowIndex = 0; rowIndex <= (2 * IMAGE_SIZE) / DOT_SPACING; rowIndex++) {
        const top = (rowIndex * DOT_SPACING) / 2;
        for (let left = ((rowIndex % 2) * DOT_SPACING) / 2; left <= IMAGE_SIZE; left += DOT_SPACING) {
            const radius = MAX_DOT_RADIUS * (Math.hypot(left - CENTER, top - CENTER) / cornerDistance) ** 1.5;
            dots.push(`<circle cx="${left}" cy="${top}" r="${radius.toFixed(1)}"/>`);
        }
    }
    return dots.join('');
}

const BURST = `
    <radialGradient id="glow" r="0.72">
        <stop offset="0" stop-color="#fff" stop-opacity="0.16"/>
        <stop offset="0.55" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="vignette" r="0.72">
        <stop offset="0.45" stop-opacity="0"/>
        <stop offset="1" stop-opacity="0.36"/>
    </radialGradient>
    <g fill="#fff" fill-opacity="0.11">${drawRays()}</g>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <rect width="100%" height="100%" fill="url(#vignette)"/>
    <g fill-opacity="0.15">${drawHalftone()}</g>`;

/** Returns a square SVG: the game-icons `emblem` in white, `emblemScale` of the width, on a ray burst in `color`. */
export function drawEmblemArt({emblem, color, emblemScale = DEFAULT_EMBLEM_SCALE}) {
    const icon = iconSet.icons[emblem];
    if (!icon) {
        throw new Error(`emblem must be an icon name in @iconify-json/game-icons, received "${emblem}"`);
    }
    const emblemSize = IMAGE_SIZE * emblemScale;
    const margin = (IMAGE_SIZE - emblemSize) / 2;

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
        <rect width="100%" height="100%" fill="${color}"/>
        ${BURST}
        <filter id="blur" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="3"/></filter>
        <g transform="translate(${margin} ${margin}) scale(${emblemSize / iconSet.width})">
            <g color="#000" opacity="0.42" transform="translate(11 14)" filter="url(#blur)">${icon.body}</g>
            <g color="#fff">${icon.body}</g>
        </g>
    </svg>`;
}

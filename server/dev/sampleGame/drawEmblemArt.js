import {createRequire} from 'node:module';

const iconSet = createRequire(import.meta.url)('@iconify-json/game-icons/icons.json');

const IMAGE_SIZE = 768;
const CENTER = IMAGE_SIZE / 2;
const RAY_COUNT = 18;
const DEFAULT_EMBLEM_SCALE = 0.68;

function drawRays() {
    const halfWidth = IMAGE_SIZE * Math.tan(Math.PI / RAY_COUNT / 2);
    const outline = `M${CENTER} ${CENTER}l${-halfWidth} ${-IMAGE_SIZE}h${2 * halfWidth}z`;

    return Array.from({length: RAY_COUNT}, (_, index) => `<path d="${outline}" transform="rotate(${(index * 360) / RAY_COUNT} ${CENTER} ${CENTER})"/>`).join(
        '',
    );
}

/** The radial gradients fade the halftone dots out toward the center and darken the corners. */
function drawBurst(color) {
    return `
        <pattern id="halftone" width="24" height="24" patternUnits="userSpaceOnUse">
            <rect width="24" height="24" fill="${color}"/>
            <circle cx="6" cy="6" r="4.5" fill-opacity="0.24"/>
            <circle cx="18" cy="18" r="4.5" fill-opacity="0.24"/>
        </pattern>
        <radialGradient id="glow" r="0.72">
            <stop offset="0.35" stop-color="${color}"/>
            <stop offset="1" stop-color="${color}" stop-opacity="0"/>
        </radialGradient>
        <radialGradient id="vignette" r="0.72">
            <stop offset="0.2" stop-opacity="0"/>
            <stop offset="1" stop-opacity="0.42"/>
        </radialGradient>
        <rect width="100%" height="100%" fill="url(#halftone)"/>
        <rect width="100%" height="100%" fill="url(#glow)"/>
        <g fill="#fff" fill-opacity="0.12">${drawRays()}</g>
        <rect width="100%" height="100%" fill="url(#vignette)"/>`;
}

/** A translucent stroke softens the edge without the rendering cost of a blur filter. */
function drawShadow(icon) {
    return `<g color="#000" opacity="0.38" stroke="#000" stroke-opacity="0.35" stroke-width="5" stroke-linejoin="round" transform="translate(9 12)">${icon.body}</g>`;
}

/** Returns a square SVG: the game-icons `emblem` in white, `emblemScale` of the width, on a ray burst in `color`. */
export function drawEmblemArt({emblem, color, emblemScale = DEFAULT_EMBLEM_SCALE}) {
    const icon = iconSet.icons[emblem];
    if (!icon) {
        throw new Error(`emblem must be an icon name in @iconify-json/game-icons, received "${emblem}"`);
    }
    const emblemSize = IMAGE_SIZE * emblemScale;
    const margin = (IMAGE_SIZE - emblemSize) / 2;

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
        ${drawBurst(color)}
        <g transform="translate(${margin} ${margin}) scale(${emblemSize / iconSet.width})">
            ${drawShadow(icon)}
            <g color="#fff">${icon.body}</g>
        </g>
    </svg>`;
}

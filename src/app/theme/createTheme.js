import {COLORS, MAX_TEXT_SCALE, TEXT_VARIANTS} from './tokens';

/** From this scale on, components stack what they otherwise lay out in a row. */
const LARGE_TEXT_SCALE = 1.5;

/** The icon beside a label grows with the text, up to this scale. */
const MAX_ICON_SCALE = 1.4;

/** The opacity of a status color behind text of the same color. The light value is the highest that keeps a contrast of 4.5. */
export const TINT_OPACITIES = {dark: 0.15, light: 0.12};

export function createTheme(colorScheme, requestedTextScale) {
    const colors = COLORS[colorScheme];
    const textScale = Math.min(requestedTextScale, MAX_TEXT_SCALE);

    return {
        colors,
        isDark: colorScheme === 'dark',
        textScale,
        iconScale: Math.min(textScale, MAX_ICON_SCALE),
        isLargeText: textScale >= LARGE_TEXT_SCALE,

        getTintColor: (colorName) => applyOpacity(colors[colorName], TINT_OPACITIES[colorScheme]),

        getTextStyle(variant, maxScale = MAX_TEXT_SCALE) {
            const {maxScale: variantMaxScale = MAX_TEXT_SCALE, fontSize, lineHeight, ...style} = TEXT_VARIANTS[variant];
            const scale = Math.min(textScale, variantMaxScale, maxScale);
            return {...style, fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale)};
        },
    };
}

/** `hexColor` has the form `#rrggbb`. */
export function applyOpacity(hexColor, opacity) {
    const alpha = Math.round(opacity * 255);
    return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

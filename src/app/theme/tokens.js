import {Platform} from 'react-native';

const SHARED_COLORS = {
    accent: '#ffd23f',
    onAccent: '#14171f',
    onArt: '#ffffff',
    artShade: '#05070c',
    scrim: '#000000',
};

export const COLORS = {
    dark: {
        ...SHARED_COLORS,
        background: '#0d1017',
        surface: '#171b25',
        surfaceRaised: '#222836',
        border: '#2d3444',
        text: '#f2f4f8',
        textSecondary: '#9aa4b8',
        link: '#ffd23f',
        success: '#4ade9a',
        warning: '#ffa35c',
        error: '#ff7078',
        info: '#6db3ff',
        highlight: '#5c4d12',
        physical: '#ff7a66',
        energy: '#ffd23f',
        mystic: '#8fb4ff',
    },
    light: {
        ...SHARED_COLORS,
        background: '#f4f2ed',
        surface: '#ffffff',
        surfaceRaised: '#eae7df',
        border: '#dcd8ce',
        text: '#14171f',
        textSecondary: '#5a6273',
        link: '#7a5600',
        success: '#0f7043',
        warning: '#9c4500',
        error: '#b8202f',
        info: '#1859b8',
        highlight: '#ffe88f',
        physical: '#c23a22',
        energy: '#8a6400',
        mystic: '#2b55c7',
    },
};

/** PostScript names, which are also the file names. Choose a weight by its family: `fontWeight` on a custom font falls back to the system font on Android. */
export const FONTS = {
    regular: 'Barlow-Regular',
    italic: 'Barlow-Italic',
    semiBold: 'Barlow-SemiBold',
    bold: 'Barlow-Bold',
    boldItalic: 'Barlow-BoldItalic',
    condensed: 'BarlowCondensed-Bold',
    display: 'BarlowCondensed-ExtraBoldItalic',
    monospace: Platform.select({ios: 'Menlo', default: 'monospace'}),
};

/**
 * Returns the text style of a key of FONTS. Unless `fontStyle` is `italic`, iOS replaces an italic font with an upright one of its family.
 * With that style, Android falls back to the system font.
 */
export function getFontStyle(font) {
    const fontFamily = FONTS[font];
    return Platform.OS === 'ios' ? {fontFamily, fontStyle: fontFamily.endsWith('Italic') ? 'italic' : 'normal'} : {fontFamily};
}

/** `maxScale` limits how far a variant that is already large grows with the text size. */
export const TEXT_VARIANTS = {
    screenTitle: {...getFontStyle('display'), fontSize: 34, lineHeight: 40, textTransform: 'uppercase', maxScale: 1.3},
    heading: {fontFamily: FONTS.condensed, fontSize: 24, lineHeight: 28, maxScale: 1.7},
    rowTitle: {fontFamily: FONTS.condensed, fontSize: 20, lineHeight: 24, maxScale: 1.8},
    sectionLabel: {fontFamily: FONTS.condensed, fontSize: 14, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase'},
    badge: {fontFamily: FONTS.condensed, fontSize: 13, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase'},
    body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
    bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
    button: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
    reader: {fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26},
    caption: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18},
    captionStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18},
};

export const RADIUS = {badge: 6, thumbnail: 10, control: 12, panel: 16, sheet: 24, pill: 999};

export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const THUMBNAIL_SIZE = 52;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_TEXT_SCALE = 2;
export const ANIMATION_DURATION_MS = 200;

import {ART_COLORS, NO_AFFILIATION_COLOR} from 'server/domain/artColors';
import {TINT_OPACITIES} from '../createTheme';
import {COLORS} from '../tokens';

const MIN_CONTRAST = 4.5;
const TONES = ['textSecondary', 'link', 'success', 'warning', 'error', 'info'];

const parseChannels = (hexColor) => [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);

function blendChannels(foreground, background, opacity) {
    return foreground.map((channel, index) => channel * opacity + background[index] * (1 - opacity));
}

/** The relative luminance and the contrast ratio are those of WCAG 2. */
function getLuminance(channels) {
    const [red, green, blue] = channels.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
    const luminances = [foreground, background].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listPairs = (foregrounds, backgrounds) => foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each(['dark', 'light'])('contrast in the %s theme', (colorScheme) => {
    const getChannels = (colorName) => parseChannels(COLORS[colorScheme][colorName]);

    it.each([
        ...listPairs(['text', ...TONES], ['background', 'surface', 'surfaceRaised']),
        ['onAccent', 'accent'],
        ['text', 'highlight'],
        ['link', 'highlight'],
    ])('is at least 4.5 for %s on %s', (foreground, background) => {
        expect(getContrast(getChannels(foreground), getChannels(background))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(listPairs(TONES, ['background', 'surface']))('is at least 4.5 for %s on its tint over %s', (tone, background) => {
        const tint = blendChannels(getChannels(tone), getChannels(background), TINT_OPACITIES[colorScheme]);

        expect(getContrast(getChannels(tone), tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});

describe('contrast on art', () => {
    it.each([...Object.values(ART_COLORS), NO_AFFILIATION_COLOR])('is at least 4.5 for white on %s', (color) => {
        expect(getContrast(parseChannels(COLORS.dark.onArt), parseChannels(color))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});

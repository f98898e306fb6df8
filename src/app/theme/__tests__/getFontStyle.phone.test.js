import {Platform} from 'react-native';
import {getFontStyle} from '../tokens';

describe('getFontStyle', () => {
    it.each([
        ['display', 'italic'],
        ['boldItalic', 'italic'],
        ['bold', 'normal'],
    ])('gives the font %s the fontStyle %s on iOS and none on Android', (font, iosFontStyle) => {
        expect(getFontStyle(font).fontStyle).toBe(Platform.select({ios: iosFontStyle, android: undefined}));
    });
});

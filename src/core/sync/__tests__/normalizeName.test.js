import {normalizeName} from '../normalizeName';

describe('normalizeName', () => {
    it('joins lines with single spaces', () => {
        expect(normalizeName(' Sky\r\n\tpatrol\u00a0')).toBe('Sky patrol');
    });

    it('composes a letter and its combining mark into one code point', () => {
        expect(normalizeName('E\u0301lan')).toBe('\u00c9lan');
    });

    it('returns an empty string for invisible characters', () => {
        expect(normalizeName('\u200b \u202a\u202c')).toBe('');
    });

    it('keeps the joiner of an emoji sequence', () => {
        expect(normalizeName('\u{1f9d1}\u200d\u{1f680}')).toBe('\u{1f9d1}\u200d\u{1f680}');
    });
});

import fc from 'fast-check';
import {getSourceOffsets, normalizeText, splitWords} from '../normalizeText';

describe('normalizeText', () => {
    it.each([
        ['case', 'STORMcaller', 'stormcaller'],
        ['a precomposed accent', 'Élan', 'elan'],
        ['a combining accent', 'E\u0301lan', 'elan'],
        ['letters that have no decomposition', 'Bjørn Weiß', 'bjorn weiss'],
        ['full-width letters', 'Ｒｏｏｋ', 'rook'],
        ['dots', 'R.O.O.K.', 'rook'],
        ['every kind of apostrophe', "K'T’h‘aʼr`r", 'ktharr'],
        ['a spacing acute accent', 'K´Tharr', 'ktharr'],
        ['a hyphen', 'Ash-Walker', 'ashwalker'],
        ['a slash', 'Hit/Wild', 'hit wild'],
        ['an em dash', 'move—or not', 'move or not'],
        ['bold markup', '**Burn**', 'burn'],
        ['a no-break space', 'Old\u00a0Fang', 'old fang'],
        ['an emoji', 'storm⛈️🔥', 'storm'],
    ])('folds %s', (_description, text, expected) => {
        expect(normalizeText(text)).toBe(expected);
    });

    it('keeps letters of other scripts', () => {
        expect(normalizeText('Буря 嵐')).toBe('буря 嵐');
    });
});

describe('splitWords', () => {
    it('splits at a hyphen but not at an apostrophe or a dot', () => {
        expect(splitWords(' Ash-Walker’s R.O.O.K. ')).toEqual(['ash', 'walkers', 'rook']);
    });

    it('returns each game symbol as a word', () => {
        expect(splitWords('2{power}{wild}')).toEqual(['2', 'power', 'wild']);
    });
});

describe('getSourceOffsets', () => {
    it('returns one offset for each normalized character', () => {
        fc.assert(
            fc.property(fc.string({unit: 'binary'}), (text) => {
                expect(getSourceOffsets(text)).toHaveLength(normalizeText(text).length);
            }),
        );
    });
});

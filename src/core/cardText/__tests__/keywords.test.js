import {getKeywordBaseName} from '../keywords';

describe('getKeywordBaseName', () => {
    it('removes the parameter', () => {
        expect(getKeywordBaseName('Immunity [Burn, Stun]')).toBe('Immunity');
    });

    it('keeps a keyword that has no parameter', () => {
        expect(getKeywordBaseName('Sure Footed')).toBe('Sure Footed');
    });
});

import {createGlossaryIndex} from '../glossaryLinks';
import {findKeywordTermId, getKeywordBaseName} from '../keywords';

describe('getKeywordBaseName', () => {
    it('removes the parameter', () => {
        expect(getKeywordBaseName('Immunity [Burn, Stun]')).toBe('Immunity');
    });

    it('keeps a keyword that has no parameter', () => {
        expect(getKeywordBaseName('Sure Footed')).toBe('Sure Footed');
    });
});

describe('findKeywordTermId', () => {
    const glossaryIndex = createGlossaryIndex([
        {id: 'immunity', term: 'Immunity'},
        {id: 'stun', term: 'Stun'},
    ]);

    it('finds the term of the base name', () => {
        expect(findKeywordTermId('Immunity [Stun]', glossaryIndex)).toBe('immunity');
    });

    it('returns null when a term is only part of the base name', () => {
        expect(findKeywordTermId('Stun Baton', glossaryIndex)).toBeNull();
    });
});

import fc from 'fast-check';
import {createGlossaryIndex, linkGlossaryTerms} from '../glossaryLinks';
import {parseCardText} from '../parseCardText';

const glossaryIndex = createGlossaryIndex([
    {id: 'shock', term: 'Shock', aliases: ['Shocked', 'Power']},
    {id: 'power', term: 'Power', aliases: null},
    {id: 'power-phase', term: 'Power Phase'},
    {id: 'knocked-out', term: 'Knocked Out', aliases: ["KO'd", '(K.O.)', '', '?']},
    {id: 'elan', term: 'Élan'},
]);

function findLinks(text, linkedTermIds) {
    return linkGlossaryTerms(parseCardText(text), glossaryIndex, linkedTermIds)
        .filter((token) => token.type === 'term')
        .map((token) => [token.text, token.termId]);
}

describe('linkGlossaryTerms', () => {
    it('links a term in any case', () => {
        expect(findLinks('It gains SHOCK.')).toEqual([['SHOCK', 'shock']]);
    });

    it('links an alias to its term', () => {
        expect(findLinks('A Shocked ally')).toEqual([['Shocked', 'shock']]);
    });

    it('prefers a term to an identical alias of another term', () => {
        expect(findLinks('Gain Power')).toEqual([['Power', 'power']]);
    });

    it.each(['Aftershock', 'Shockwave', 'Shocké', 'Mélan'])('does not link part of the word %p', (text) => {
        expect(findLinks(text)).toEqual([]);
    });

    it('links a term that starts with an accented letter', () => {
        expect(findLinks('with élan')).toEqual([['élan', 'elan']]);
    });

    it('prefers the longest term', () => {
        expect(findLinks('In the Power Phase')).toEqual([['Power Phase', 'power-phase']]);
    });

    it('falls back to a shorter term when the longer one ends inside a word', () => {
        expect(findLinks('Power Phaser')).toEqual([['Power', 'power']]);
    });

    it('does not link a shorter term inside a repeated longer one', () => {
        expect(findLinks('Power Phase, then Power Phase')).toEqual([['Power Phase', 'power-phase']]);
    });

    it('links only the first spelling of a term', () => {
        expect(findLinks('Shock **Shocked** Shock')).toEqual([['Shock', 'shock']]);
    });

    it('links a term once across calls that share linkedTermIds', () => {
        const linkedTermIds = new Set();
        findLinks('Shock', linkedTermIds);

        expect(findLinks('Shock and Power', linkedTermIds)).toEqual([['Power', 'power']]);
    });

    it.each(['KO’d', '(K.O.)', 'Knocked\nOut'])('links the punctuated spelling %p', (spelling) => {
        expect(findLinks(`It is ${spelling} now`)).toEqual([[spelling, 'knocked-out']]);
    });

    it('does not link a symbol', () => {
        expect(findLinks('Gain 1 {power}')).toEqual([]);
    });

    it('keeps a bold term bold', () => {
        expect(linkGlossaryTerms(parseCardText('**Shock**'), glossaryIndex)).toEqual([{type: 'term', text: 'Shock', termId: 'shock', isBold: true}]);
    });

    it('finds the exact range of a term after any text', () => {
        const prefixes = fc.oneof(fc.constant('İİ'), fc.string({unit: 'binary'}));

        fc.assert(
            fc.property(prefixes, (prefix) => {
                const tokens = linkGlossaryTerms([{type: 'text', text: `${prefix} Shock`, isBold: false}], glossaryIndex);

                expect(tokens.map((token) => token.text)).toEqual([`${prefix} `, 'Shock']);
            }),
        );
    });
});

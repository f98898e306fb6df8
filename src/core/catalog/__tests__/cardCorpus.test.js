import {buildTacticCard} from 'test/builders/catalog';
import {createCardCorpus, findCandidateCards} from '../cardCorpus';

function findCandidateTexts(texts, phrases) {
    const corpus = createCardCorpus(texts.map((text) => buildTacticCard({text})));

    return findCandidateCards(corpus, phrases).map(({card}) => card.text);
}

describe('findCandidateCards', () => {
    it('finds a phrase at either end of a text', () => {
        expect(findCandidateTexts(['Stun it', '', 'Push it', 'Gain Stun'], ['Stun'])).toEqual(['Stun it', 'Gain Stun']);
    });

    it('lists a card with several matches once', () => {
        expect(findCandidateTexts(['Stun, Daze, Stun'], ['Stun', 'Daze'])).toEqual(['Stun, Daze, Stun']);
    });

    it('keeps the order of the cards', () => {
        expect(findCandidateTexts(['Daze', 'Stun'], ['Stun', 'Daze'])).toEqual(['Daze', 'Stun']);
    });

    it('requires every word of a phrase', () => {
        expect(findCandidateTexts(['Gain power', 'Each phase', '**Power** Phase'], ['Power Phase'])).toEqual(['**Power** Phase']);
    });

    it('does not match across two cards', () => {
        expect(findCandidateTexts(['Last', 'Unit'], ['Stun'])).toEqual([]);
    });

    it('finds the right card after a text that is longer in lowercase', () => {
        expect(findCandidateTexts(['İİİİİİ', 'Stun', 'Daze'], ['Stun'])).toEqual(['Stun']);
    });

    it('finds nothing for a phrase without a word', () => {
        expect(findCandidateTexts(['Stun!'], ['!'])).toEqual([]);
    });
});

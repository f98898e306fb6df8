import maxBy from 'lodash/maxBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import uniq from 'lodash/uniq';
import {createPhrasePrefilter, listPhraseWords} from 'core/cardText/phraseIndex';
import {joinCardTexts} from './cardTexts';

/**
 * The lowercase texts of many cards in one string, which Hermes scans faster than it visits each card.
 *
 * @typedef {object} CardCorpus
 * @property {object[]} cards
 * @property {string} text
 * @property {number[]} offsets The text of `cards[index]` runs from `offsets[index]` to `offsets[index + 1]`.
 */

/** @returns {CardCorpus} */
export function createCardCorpus(cards) {
    const texts = cards.map((card) => `${joinCardTexts(card)}\n`.toLowerCase());
    const offsets = [0];
    texts.forEach((text, index) => offsets.push(offsets[index] + text.length));

    return {cards, text: texts.join(''), offsets};
}

function findCardIndexes({text, offsets}, word) {
    const cardIndexes = [];
    let matchOffset = text.indexOf(word);
    while (matchOffset !== -1) {
        const cardIndex = sortedLastIndex(offsets, matchOffset) - 1;
        cardIndexes.push(cardIndex);
        matchOffset = text.indexOf(word, offsets[cardIndex + 1]);
    }
    return cardIndexes;
}

/**
 * Returns, in corpus order, the cards that have every word of one of `phrases`. No other card can mention it.
 *
 * @returns {{card: object, lowercaseText: string}[]}
 */
export function findCandidateCards(corpus, phrases) {
    const {cards, text, offsets} = corpus;
    const longestWords = uniq(phrases.flatMap((phrase) => maxBy(listPhraseWords(phrase), 'length') ?? []));
    const hasPhraseWords = createPhrasePrefilter(phrases);

    return uniq(longestWords.flatMap((word) => findCardIndexes(corpus, word)))
        .sort((first, second) => first - second)
        .map((index) => ({card: cards[index], lowercaseText: text.slice(offsets[index], offsets[index + 1])}))
        .filter(({lowercaseText}) => hasPhraseWords(lowercaseText));
}

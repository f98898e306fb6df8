import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {getTermPhrases} from 'core/cardText/glossaryLinks';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhrasePrefilter, findPhrases, hasWholePhrase, listPhraseWords} from 'core/cardText/phraseIndex';
import {getLowercaseCardText, listCardTexts} from './cardTexts';

function hasMention(text, glossaryIndex, glossaryTerm) {
    return findPhrases(convertToPlainText(text), glossaryIndex).some(({value}) => value === glossaryTerm.id);
}

/** Returns the phrases of other terms that can hide one of `phrases`: an identical one, or one such as "power phase" for "power". */
function listOverlappingPhrases(phrases, otherTerms) {
    const termWords = phrases.flatMap(listPhraseWords);

    return otherTerms.flatMap(getTermPhrases).filter((otherPhrase) => {
        const words = listPhraseWords(otherPhrase);
        return intersection(words, words.length > 1 ? termWords : phrases).length > 0;
    });
}

/** Substring searches decide most texts. The others need `hasMention`, which reads every word. */
function createCardPredicate(glossaryTerms, glossaryIndex, glossaryTerm) {
    const phrases = getTermPhrases(glossaryTerm)
        .map((phrase) => phrase.toLowerCase())
        .filter((phrase) => listPhraseWords(phrase).length > 0);
    const otherTerms = glossaryTerms.filter(({id}) => id !== glossaryTerm.id);
    const hasTermWords = createPhrasePrefilter(phrases);
    const hasOverlappingWords = createPhrasePrefilter(listOverlappingPhrases(phrases, otherTerms));
    const hasUnambiguousMention = (lowercaseText) => phrases.some((phrase) => hasWholePhrase(lowercaseText, phrase)) && !hasOverlappingWords(lowercaseText);

    function isMentioningText({text}) {
        const lowercaseText = text.toLowerCase();
        return hasTermWords(lowercaseText) && (hasUnambiguousMention(lowercaseText) || hasMention(text, glossaryIndex, glossaryTerm));
    }

    return function isMentioningCard(card) {
        const lowercaseText = getLowercaseCardText(card);
        return hasTermWords(lowercaseText) && (hasUnambiguousMention(lowercaseText) || listCardTexts(card).some(isMentioningText));
    };
}

/** Returns the cards whose text, symbols or keywords mention the term. */
export function findCardsMentioningTerm(catalog, glossaryIndex, glossaryTerm) {
    return catalog.cards.filter(createCardPredicate(catalog.glossaryTerms, glossaryIndex, glossaryTerm));
}

/** Returns the names of the abilities and keywords of `card` that mention the term. */
export function findMentionSourceNames(card, glossaryIndex, glossaryTerm) {
    const namedTexts = listCardTexts(card).filter(({name}) => name !== null);

    return uniq(namedTexts.filter(({text}) => hasMention(text, glossaryIndex, glossaryTerm)).map(({name}) => name));
}

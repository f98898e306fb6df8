import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {getTermPhrases} from 'core/cardText/glossaryLinks';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhrasePrefilter, findPhrases, hasWholePhrase, listPhraseWords} from 'core/cardText/phraseIndex';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {createCardCorpus, findCandidateCards} from './cardCorpus';
import {listCardTexts} from './cardTexts';

const getCardCorpus = memoizeByIdentity(createCardCorpus);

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

/** Returns the cards whose text, symbols or keywords mention the term. Substring searches decide most texts, because `hasMention` reads every word. */
export function findCardsMentioningTerm(catalog, glossaryIndex, glossaryTerm) {
    const phrases = getTermPhrases(glossaryTerm)
        .map((phrase) => phrase.toLowerCase())
        .filter((phrase) => listPhraseWords(phrase).length > 0);
    const otherTerms = catalog.glossaryTerms.filter(({id}) => id !== glossaryTerm.id);
    const hasTermWords = createPhrasePrefilter(phrases);
    const hasOverlappingWords = createPhrasePrefilter(listOverlappingPhrases(phrases, otherTerms));
    const hasUnambiguousMention = (lowercaseText) => phrases.some((phrase) => hasWholePhrase(lowercaseText, phrase)) && !hasOverlappingWords(lowercaseText);

    function isMentioningText({text}) {
        const lowercaseText = text.toLowerCase();
        return hasTermWords(lowercaseText) && (hasUnambiguousMention(lowercaseText) || hasMention(text, glossaryIndex, glossaryTerm));
    }

    return findCandidateCards(getCardCorpus(catalog.cards), phrases)
        .filter(({card, lowercaseText}) => hasUnambiguousMention(lowercaseText) || listCardTexts(card).some(isMentioningText))
        .map(({card}) => card);
}

/** Returns the names of the abilities and keywords of `card` that mention the term. */
export function findMentionSourceNames(card, glossaryIndex, glossaryTerm) {
    const namedTexts = listCardTexts(card).filter(({name}) => name !== null);

    return uniq(namedTexts.filter(({text}) => hasMention(text, glossaryIndex, glossaryTerm)).map(({name}) => name));
}

import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {sortEntries} from 'core/browse/sortEntries';
import {getTermPhrases} from 'core/cardText/glossaryLinks';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhrasePrefilter, findPhrases, hasWholePhrase, listPhraseWords} from 'core/cardText/phraseIndex';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {getCardEntry} from './cardEntries';

/** Returns each text of a card with the name of the ability or keyword that it belongs to, if any. */
function listCardTexts({text, stats}) {
    const keywords = (stats.sides ?? []).flatMap((side) => side.keywords);

    return [
        ...[text, stats.setup, stats.scoring].filter(Boolean).map((unnamedText) => ({name: null, text: unnamedText})),
        ...(stats.abilities ?? []),
        ...keywords.map((keyword) => ({name: keyword, text: keyword})),
    ];
}

const getLowercaseText = memoizeByIdentity((card) =>
    listCardTexts(card)
        .map(({text}) => text)
        .join('\n')
        .toLowerCase(),
);

function hasMention(text, glossaryIndex, glossaryTerm) {
    return findPhrases(convertToPlainText(text), glossaryIndex).some(({value}) => value === glossaryTerm.id);
}

/** Returns the phrases of other terms that can hide a mention of `glossaryTerm`, as "Power Phase" hides "Power". */
function listOverlappingPhrases(glossaryTerms, glossaryTerm) {
    const termWords = getTermPhrases(glossaryTerm).flatMap(listPhraseWords);
    const otherPhrases = glossaryTerms.filter(({id}) => id !== glossaryTerm.id).flatMap(getTermPhrases);

    return otherPhrases.filter((phrase) => intersection(listPhraseWords(phrase), termWords).length > 0);
}

/** Substring searches decide most cards. The others need `hasMention`, which reads every word. */
function createCardPredicate(glossaryTerms, glossaryIndex, glossaryTerm) {
    const phrases = getTermPhrases(glossaryTerm)
        .map((phrase) => phrase.toLowerCase())
        .filter((phrase) => listPhraseWords(phrase).length > 0);
    const hasTermWords = createPhrasePrefilter(phrases);
    const hasOverlappingWords = createPhrasePrefilter(listOverlappingPhrases(glossaryTerms, glossaryTerm));
    const hasUnambiguousMention = (lowercaseText) => phrases.some((phrase) => hasWholePhrase(lowercaseText, phrase)) && !hasOverlappingWords(lowercaseText);
    const hasParsedMention = ({text}) => hasTermWords(text.toLowerCase()) && hasMention(text, glossaryIndex, glossaryTerm);

    return (card) => {
        const lowercaseText = getLowercaseText(card);
        return hasTermWords(lowercaseText) && (hasUnambiguousMention(lowercaseText) || listCardTexts(card).some(hasParsedMention));
    };
}

/** Returns an entry for each card whose text, symbols or keywords mention the term, by name. */
export function findEntriesMentioningTerm(catalog, glossaryIndex, glossaryTerm) {
    const cards = catalog.cards.filter(createCardPredicate(catalog.glossaryTerms, glossaryIndex, glossaryTerm));

    return sortEntries(cards).map((card) => getCardEntry(catalog, card));
}

/** Returns the names of the abilities and keywords of `card` that mention the term. */
export function findMentionSourceNames(card, glossaryIndex, glossaryTerm) {
    const namedTexts = listCardTexts(card).filter(({name}) => name !== null);

    return uniq(namedTexts.filter(({text}) => hasMention(text, glossaryIndex, glossaryTerm)).map(({name}) => name));
}

import uniq from 'lodash/uniq';
import {sortEntries} from 'core/browse/sortEntries';
import {getTermPhrases} from 'core/cardText/glossaryLinks';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhrasePrefilter, findPhrases} from 'core/cardText/phraseIndex';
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

function createMentionPredicate(glossaryIndex, glossaryTerm) {
    const hasTermWords = createPhrasePrefilter(getTermPhrases(glossaryTerm));

    return ({text}) => hasTermWords(text) && findPhrases(convertToPlainText(text), glossaryIndex).some(({value}) => value === glossaryTerm.id);
}

/** Returns an entry for each card whose text, symbols or keywords mention the term, by name. */
export function findEntriesMentioningTerm(catalog, glossaryIndex, glossaryTerm) {
    const hasMention = createMentionPredicate(glossaryIndex, glossaryTerm);
    const cards = catalog.cards.filter((card) => listCardTexts(card).some(hasMention));

    return sortEntries(cards.map((card) => getCardEntry(catalog, card)));
}

/** Returns the names of the abilities and keywords of `card` that mention the term. */
export function findMentionSourceNames(card, glossaryIndex, glossaryTerm) {
    const namedTexts = listCardTexts(card).filter(({name}) => name !== null);

    return uniq(namedTexts.filter(createMentionPredicate(glossaryIndex, glossaryTerm)).map(({name}) => name));
}

import uniq from 'lodash/uniq';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhraseIndex, findPhrases, foldText} from 'core/cardText/phraseIndex';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {createCardCorpus, findCandidateCards} from './cardCorpus';
import {joinCardTexts} from './cardTexts';
import {sortByName} from './nameOrder';

function listCharacterNames({name, row, cards}) {
    return uniq([name, row.alterEgo, ...cards.map((card) => card.name)].filter(Boolean));
}

/** Indexes every proper name with the characters that have it. The names of other things are there to hide the character names inside them. */
function createNameIndex({entriesByType, affiliations}) {
    const phrasesByFoldedName = new Map();

    function addName(name, characterEntries) {
        const foldedName = foldText(name);
        const earlierEntries = phrasesByFoldedName.get(foldedName)?.value ?? [];
        phrasesByFoldedName.set(foldedName, {phrase: name, value: [...earlierEntries, ...characterEntries]});
    }

    [...affiliations, ...entriesByType.tactic].forEach(({name}) => addName(name, []));
    entriesByType.character.forEach((entry) => listCharacterNames(entry).forEach((name) => addName(name, [entry])));

    return createPhraseIndex([...phrasesByFoldedName.values()]);
}

const getNameIndex = memoizeByIdentity(createNameIndex);
const getTacticCorpus = memoizeByIdentity(({entriesByType}) => createCardCorpus(entriesByType.tactic.map(({row}) => row)));

function findNamedCharacters(catalog, card) {
    const plainText = convertToPlainText(joinCardTexts(card));
    const isCapitalized = ({start, end}) => plainText.slice(start, end) !== plainText.slice(start, end).toLowerCase();

    return findPhrases(plainText, getNameIndex(catalog))
        .filter(isCapitalized)
        .flatMap(({value}) => value);
}

/**
 * Returns the characters whose name, alter ego or form is in the text of a tactic card.
 * A lowercase common noun does not count, and neither does part of a longer name: "Kid Comet" does not name "Comet".
 */
export function findCharactersNamedByTactic(catalog, card) {
    return sortByName(uniq(findNamedCharacters(catalog, card)));
}

/** The inverse of `findCharactersNamedByTactic`. */
export function findTacticsNamingCharacter(catalog, characterEntry) {
    return findCandidateCards(getTacticCorpus(catalog), listCharacterNames(characterEntry))
        .filter(({card}) => findNamedCharacters(catalog, card).includes(characterEntry))
        .map(({card}) => catalog.entriesByCardId.get(card.id));
}

import {sortEntries} from 'core/browse/sortEntries';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {createPhraseIndex, createPhrasePrefilter, findPhrases} from 'core/cardText/phraseIndex';

function listProperNames({characters, cards, affiliations}) {
    return [...characters, ...cards, ...affiliations].flatMap(({name, alterEgo}) => (alterEgo ? [name, alterEgo] : name));
}

/**
 * Returns the entries of the tactics whose text has the character's name, alter ego or the name of one of its forms.
 * A lowercase common noun does not count, and neither does part of a longer name: "Kid Comet" does not name "Comet".
 */
export function findTacticsNamingCharacter(catalog, characterEntry) {
    const ownNames = [characterEntry.name, characterEntry.row.alterEgo, ...characterEntry.cards.map(({name}) => name)].filter(Boolean);
    const prefilter = createPhrasePrefilter(ownNames);
    const overlappingNames = listProperNames(catalog).filter((name) => prefilter.test(name));
    const nameIndex = createPhraseIndex([...ownNames, ...overlappingNames].map((name) => ({phrase: name, value: name})));

    function hasOwnName(plainText) {
        return findPhrases(plainText, nameIndex).some(({start, value: name}) => ownNames.includes(name) && plainText[start] === name[0]);
    }

    const tacticEntries = catalog.entriesByType.tactic.filter(({row: card}) =>
        [card, ...card.stats.abilities].some(({text}) => prefilter.test(text) && hasOwnName(convertToPlainText(text))),
    );

    return sortEntries(tacticEntries);
}

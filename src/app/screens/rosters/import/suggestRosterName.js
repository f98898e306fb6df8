import {MAX_ROSTER_NAME_LENGTH, truncateCodePoints} from 'server/domain/limits';

/** Names a resolved roster after its leader, or else its first character, and its affiliation: "Stormcaller’s Skywatch". */
export function suggestRosterName({affiliation, sections: {characters}}, t) {
    const character = characters.find(({entry}) => entry.ledAffiliationIds.includes(affiliation?.id)) ?? characters[0];
    if (!character) {
        return '';
    }
    const name = t(affiliation ? 'import.affiliatedName' : 'import.unaffiliatedName', {
        // A title follows the comma: "K’Tharr, the Exile".
        character: character.entry.name.split(',')[0],
        affiliation: affiliation?.name.replace(/^The /, ''),
    });
    return truncateCodePoints(name, MAX_ROSTER_NAME_LENGTH);
}

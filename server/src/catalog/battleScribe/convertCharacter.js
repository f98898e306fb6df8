import {CatalogError} from '../CatalogError.js';
import {convertForms} from './convertForms.js';
import {convertToTitleCase} from './convertToTitleCase.js';

/** "NAME (Alter Ego)" */
const CHARACTER_NAME_PATTERN = /^(.*?)(?: ?\((.+)\))?$/;
/** "NAME [FIRST PARENT, SECOND PARENT]" */
const COMPANION_NAME_PATTERN = /^(.+?) ?\[(.+)\]$/;

export function isCompanion(entry) {
    return COMPANION_NAME_PATTERN.test(entry.name);
}

function buildStatCards([mainForm, ...otherForms], {id, name, characterId, threat}) {
    const mainCard = {id, kind: 'stat', name, characterId, threat, stats: mainForm.stats};
    return [
        mainCard,
        ...otherForms.map((form) => ({
            ...mainCard,
            id: `${id}-${form.id}`,
            name: form.hasStandaloneName ? form.name : `${name} (${form.name})`,
            threat: null,
            stats: form.stats,
        })),
    ];
}

export function convertCharacter(entry, {affiliations, reportWarning}) {
    const [, sourceName, alterEgo = null] = entry.name.match(CHARACTER_NAME_PATTERN);
    const id = `character-${entry.id}`;
    const name = convertToTitleCase(sourceName);
    const forms = convertForms(entry, reportWarning);
    const cards = buildStatCards(forms, {id: `stat-${entry.id}`, name, characterId: id, threat: entry.cost});
    const affiliationIds = affiliations.filter((affiliation) => entry.categoryNames.includes(affiliation.name)).map((affiliation) => affiliation.id);
    return {
        characters: [{id, name, alterEgo, cardIds: cards.map((card) => card.id), affiliationIds, threat: entry.cost}],
        cards,
        miniatures: [{id: `miniature-${entry.id}`, name, characterIds: [id]}],
    };
}

// Names contain commas too, so "ACE, SKY PILOT" lists the character "Ace, Sky Pilot" and not the character "Ace".
function findParents(parentList, characters) {
    const isListed = (name, list) => `, ${list}, `.toUpperCase().includes(`, ${name}, `.toUpperCase());
    const candidates = characters.filter(({name}) => isListed(name, parentList));
    return candidates.filter(({name}) => !candidates.some((other) => other.name !== name && isListed(name, other.name)));
}

/** A card belongs to one character, so a companion of several characters becomes one card for each. */
export function convertCompanion(entry, {characters, reportWarning}) {
    const [, sourceName, parentList] = entry.name.match(COMPANION_NAME_PATTERN);
    const parents = findParents(parentList, characters);
    if (parents.length === 0) {
        throw new CatalogError(`it accompanies "${parentList}", which matches no converted character`);
    }
    const name = convertToTitleCase(sourceName);
    const forms = convertForms(entry, reportWarning);
    return {
        cards: parents.flatMap((parent) => buildStatCards(forms, {id: `${parent.cardIds[0]}-${entry.id}`, name, characterId: parent.id, threat: null})),
    };
}

import {getRosterFormat, getSectionLimits} from 'server/domain/rosterFormats';
import {listRosterReferences} from 'server/domain/rosterReferences';

const FIELD_BY_SECTION = {characters: 'characterRefs', tactics: 'tacticCardIds', secure: 'crisisCardIds', extract: 'crisisCardIds'};

/** Returns the index of `reference` in its array of `content`, or -1. */
export function findReferenceIndex(content, {section, id, isCustom}) {
    return section === 'characters'
        ? content.characterRefs.findIndex((characterRef) => characterRef.id === id && characterRef.custom === isCustom)
        : content[FIELD_BY_SECTION[section]].indexOf(id);
}

export function hasReference(content, reference) {
    return findReferenceIndex(content, reference) !== -1;
}

/** Inserts `reference` at `index` of its array, by default at the end, without checking the format's limits. */
export function insertReference(content, {section, id, isCustom}, index = Infinity) {
    const field = FIELD_BY_SECTION[section];
    const value = section === 'characters' ? {id, custom: isCustom} : id;
    return {...content, [field]: [...content[field].slice(0, index), value, ...content[field].slice(index)]};
}

/** Returns why `reference` cannot be added, `duplicate_card` or `section_full`, or null if it can. */
function findAddRefusal(content, reference, catalog) {
    if (hasReference(content, reference)) {
        return {code: 'duplicate_card'};
    }
    const {section} = reference;
    const limit = getSectionLimits(getRosterFormat(content.formatId, catalog))[section];
    const cardCount = listRosterReferences(content, catalog).filter((existingReference) => existingReference.section === section).length;
    return cardCount >= limit ? {code: 'section_full', section, limit} : null;
}

/** Returns `{content, refusal}`. After a refusal, `content` is unchanged. */
export function addReference(content, reference, catalog, index) {
    const refusal = findAddRefusal(content, reference, catalog);
    return {content: refusal ? content : insertReference(content, reference, index), refusal};
}

/** Removes the first occurrence only, so that removing a duplicate leaves one copy. */
export function removeReference(content, reference) {
    const field = FIELD_BY_SECTION[reference.section];
    const removedIndex = findReferenceIndex(content, reference);
    return {...content, [field]: content[field].filter((_value, index) => index !== removedIndex)};
}

export function moveCharacter(content, fromIndex, toIndex) {
    const characterRefs = [...content.characterRefs];
    const [movedRef] = characterRefs.splice(fromIndex, 1);
    characterRefs.splice(toIndex, 0, movedRef);
    return {...content, characterRefs};
}

import {getAffiliationColor} from 'server/domain/artColors';

/** Returns the `{color, imagePath}` of a resolved roster: those of its affiliation's leader, else of its first character with an image. */
export function getRosterArt({affiliation, sections}) {
    const entries = sections.characters.map(({entry}) => entry).filter(({imagePath}) => imagePath);
    const artEntry = entries.find(({ledAffiliationIds}) => ledAffiliationIds.includes(affiliation?.id)) ?? entries[0];
    return artEntry ? {color: artEntry.color, imagePath: artEntry.imagePath} : {color: getAffiliationColor(affiliation), imagePath: null};
}

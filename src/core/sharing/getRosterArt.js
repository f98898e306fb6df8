import {getAffiliationColor} from 'server/domain/artColors';

/**
 * Returns the `{color, imagePath}` of a resolved roster: those of its affiliation's leader, else of its first character with an image.
 * Without any image, the color is that of its affiliation, else of its first character.
 */
export function getRosterArt({affiliation, sections}) {
    const entries = sections.characters.map(({entry}) => entry);
    const entriesWithImage = entries.filter(({imagePath}) => imagePath);
    const artEntry = entriesWithImage.find(({ledAffiliationIds}) => ledAffiliationIds.includes(affiliation?.id)) ?? entriesWithImage[0];
    if (artEntry) {
        return {color: artEntry.color, imagePath: artEntry.imagePath};
    }
    return {color: affiliation || entries.length === 0 ? getAffiliationColor(affiliation) : entries[0].color, imagePath: null};
}

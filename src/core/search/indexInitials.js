import {MINOR_WORDS} from './rewriteWord';

/** Returns the initials of a name's normalized `words`, each form between spaces: "last of the iron saints" gives " lotis lis ". */
export function indexInitials(words) {
    let allInitials = '';
    let majorInitials = '';
    for (const word of words) {
        allInitials += word[0];
        majorInitials += MINOR_WORDS.has(word) ? '' : word[0];
    }
    // Two letters stand only for a name of two words.
    if (majorInitials.length > 2 && majorInitials !== allInitials) {
        return ` ${allInitials} ${majorInitials} `;
    }
    return words.length > 1 ? ` ${allInitials} ` : '';
}

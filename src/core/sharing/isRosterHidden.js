/** Returns whether Published omits a roster. Display names are not unique, so a roster in `ownSlugs` stays even if its name is hidden. */
export function isRosterHidden({slug, ownerDisplayName}, criteria) {
    const {reportedSlugs, hiddenAuthorNames, ownSlugs} = criteria;
    return (reportedSlugs.includes(slug) || hiddenAuthorNames.includes(ownerDisplayName)) && !ownSlugs.includes(slug);
}

const ROSTER_FORCE_PREFIX = 'Roster - ';

/** Other forces describe the squad for one game. */
export function isRosterForce(force) {
    return force.name.startsWith(ROSTER_FORCE_PREFIX);
}

/** A card is banned if the force allows 0 selections from one of its categories. */
export function convertRosterForce({id, name, maximumsByCategoryName}, {conversions}) {
    const categoryNames = [...maximumsByCategoryName.keys()];
    const restrictedCategoryName = categoryNames.find((categoryName) => categoryName.startsWith('Restricted'));
    const bannedCategoryNames = categoryNames.filter((categoryName) => maximumsByCategoryName.get(categoryName) === 0);

    function listCardIds(names) {
        return conversions
            .filter(({entry, cards}) => cards && entry.categoryNames.some((categoryName) => names.includes(categoryName)))
            .map(({cards}) => cards[0].id);
    }

    const rosterFormat = {
        id: `format-${id}`,
        name: name.slice(ROSTER_FORCE_PREFIX.length),
        maxCharacterCount: maximumsByCategoryName.get('Character'),
        maxTacticCount: maximumsByCategoryName.get('Team Tactics Cards'),
        secureCrisisCount: maximumsByCategoryName.get('Crisis - Secure'),
        extractCrisisCount: maximumsByCategoryName.get('Crisis - Extraction'),
        // A BattleScribe roster has no affiliation of its own.
        enforcesTacticAffiliation: false,
        maxRestrictedCount: maximumsByCategoryName.get(restrictedCategoryName) ?? 0,
        restrictedCardIds: listCardIds([restrictedCategoryName]),
        bannedCardIds: listCardIds(bannedCategoryNames),
    };
    return {rosterFormats: [rosterFormat]};
}

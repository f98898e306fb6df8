/** The built-in format, selected by `formatId: null`. It has the shape of a `rosterFormats` row. */
export const CLASSIC_FORMAT = {
    id: null,
    name: 'Classic',
    maxCharacterCount: 10,
    maxTacticCount: 10,
    secureCrisisCount: 3,
    extractCrisisCount: 3,
    enforcesTacticAffiliation: true,
    maxRestrictedCount: null,
    restrictedCardIds: [],
    bannedCardIds: [],
};

/** A roster's sections in list and export order. */
export const ROSTER_SECTIONS = ['characters', 'tactics', 'secure', 'extract'];

export const SECTION_BY_CARD_KIND = {stat: 'characters', tactic: 'tactics', crisis_secure: 'secure', crisis_extract: 'extract'};

/** Returns the format with `formatId`, or `CLASSIC_FORMAT` if `formatId` is null or not in the catalog. */
export function getRosterFormat(formatId, catalog) {
    return catalog.rosterFormatsById.get(formatId) ?? CLASSIC_FORMAT;
}

/** Returns the largest card count that `format` allows in each section. */
export function getSectionLimits(format) {
    return {
        characters: format.maxCharacterCount,
        tactics: format.maxTacticCount,
        secure: format.secureCrisisCount,
        extract: format.extractCrisisCount,
    };
}

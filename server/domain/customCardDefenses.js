/** Maps each defense of a stat card to its field in a custom card. The model's `attackDefense` fills the third column. */
export const CONTENT_FIELD_BY_DEFENSE = {physicalDefense: 'physicalDefense', energyDefense: 'energyDefense', mysticDefense: 'attackDefense'};

/** Returns the defenses of a custom card's `content` under the names that a stat card's side has. */
export function getCustomCardDefenses(content) {
    return Object.fromEntries(Object.entries(CONTENT_FIELD_BY_DEFENSE).map(([defense, field]) => [defense, content[field]]));
}

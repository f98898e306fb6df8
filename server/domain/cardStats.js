export const CARD_KINDS = ['stat', 'tactic', 'crisis_secure', 'crisis_extract'];
export const SIDE_NAMES = ['healthy', 'injured'];
export const SPEEDS = ['short', 'medium', 'long'];
export const ABILITY_TYPES = ['attack', 'superpower', 'active', 'reactive', 'innate', 'leadership'];
export const DAMAGE_TYPES = ['physical', 'energy', 'mystic'];
const TACTIC_TIMINGS = ['active', 'reactive', 'either'];

const MAX_QUOTED_VALUE_LENGTH = 40;

// A rule is {expected, isValid}. An object's rule adds `fieldRules`, and an array's adds `itemRule`.
const TEXT_RULE = {expected: 'a string', isValid: (value) => typeof value === 'string'};
const NAME_RULE = {expected: 'a non-blank string', isValid: (value) => typeof value === 'string' && value.trim() !== ''};
const COUNT_RULE = {expected: 'a non-negative integer', isValid: (value) => Number.isInteger(value) && value >= 0};
const COST_RULE = {expected: 'a non-negative integer or "X"', isValid: (value) => value === 'X' || COUNT_RULE.isValid(value)};

function createEnumRule(allowedValues) {
    return {expected: `one of ${allowedValues.join(', ')}`, isValid: (value) => allowedValues.includes(value)};
}

function createOptionalRule(rule) {
    return {...rule, isValid: (value) => value === undefined || value === null || rule.isValid(value)};
}

function createArrayRule(itemRule) {
    return {expected: 'an array', isValid: Array.isArray, itemRule};
}

function createObjectRule(fieldRules) {
    return {expected: 'an object', isValid: (value) => typeof value === 'object' && value !== null && !Array.isArray(value), fieldRules};
}

const ABILITIES_RULE = createArrayRule(
    createObjectRule({
        name: NAME_RULE,
        type: createEnumRule(ABILITY_TYPES),
        text: TEXT_RULE,
        cost: createOptionalRule(COST_RULE),
        side: createOptionalRule(createEnumRule(SIDE_NAMES)),
        damageType: createOptionalRule(createEnumRule(DAMAGE_TYPES)),
        range: createOptionalRule(NAME_RULE),
        strength: createOptionalRule(COUNT_RULE),
    }),
);

const SIDES_RULE = {
    expected: 'an array of one side, or of two different sides',
    isValid: (sides) => Array.isArray(sides) && (sides.length === 1 || (sides.length === 2 && sides[0]?.side !== sides[1]?.side)),
    itemRule: createObjectRule({
        side: createEnumRule(SIDE_NAMES),
        stamina: COUNT_RULE,
        speed: createEnumRule(SPEEDS),
        size: COUNT_RULE,
        physicalDefense: COUNT_RULE,
        energyDefense: COUNT_RULE,
        mysticDefense: COUNT_RULE,
        keywords: createArrayRule(NAME_RULE),
    }),
};

const CRISIS_STATS_RULE = createObjectRule({setup: TEXT_RULE, scoring: TEXT_RULE});

const STATS_RULES_BY_KIND = {
    stat: createObjectRule({sides: SIDES_RULE, abilities: ABILITIES_RULE}),
    tactic: createObjectRule({timing: createEnumRule(TACTIC_TIMINGS), abilities: ABILITIES_RULE}),
    crisis_secure: CRISIS_STATS_RULE,
    crisis_extract: CRISIS_STATS_RULE,
};

/** Returns the JSON of `value` for an error message, truncated if it is long. */
export function quoteValue(value) {
    const json = JSON.stringify(value) ?? 'nothing';
    return json.length > MAX_QUOTED_VALUE_LENGTH ? `${json.slice(0, MAX_QUOTED_VALUE_LENGTH)}...` : json;
}

function collectProblems(rule, value, field, problems) {
    if (!rule.isValid(value)) {
        problems.push({field, message: `must be ${rule.expected}, received ${quoteValue(value)}`});
    } else if (rule.itemRule) {
        value.forEach((item, index) => collectProblems(rule.itemRule, item, `${field}[${index}]`, problems));
    } else if (rule.fieldRules) {
        const knownNames = Object.keys(rule.fieldRules);
        for (const name of knownNames) {
            collectProblems(rule.fieldRules[name], value[name], `${field}.${name}`, problems);
        }
        for (const unknownName of Object.keys(value).filter((name) => !knownNames.includes(name))) {
            problems.push({field: `${field}.${unknownName}`, message: `is not a known field, expected one of ${knownNames.join(', ')}`, isUnknownField: true});
        }
    }
}

/**
 * Compares `card.stats` with the shape that `card.kind` requires.
 *
 * @returns {{field: string, message: string, isUnknownField?: boolean}[]} `field` is a path such as `stats.sides[0].stamina`.
 */
export function findCardStatsProblems(card) {
    const problems = [];
    if (CARD_KINDS.includes(card.kind)) {
        collectProblems(STATS_RULES_BY_KIND[card.kind], card.stats, 'stats', problems);
    } else {
        collectProblems(createEnumRule(CARD_KINDS), card.kind, 'kind', problems);
    }
    return problems;
}

/** Returns whether `card.stats` is safe to read. Unknown fields are allowed, so that an installed app accepts a newer catalog. */
export function hasValidStats(card) {
    return findCardStatsProblems(card).every((problem) => problem.isUnknownField);
}

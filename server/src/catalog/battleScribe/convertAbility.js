import {convertInteger, convertText, expandAbbreviation} from './convertText.js';
import {convertToTitleCase} from './convertToTitleCase.js';

const SUPERPOWER_TYPES = ['active', 'reactive', 'innate'];
const ABILITY_TYPES_BY_PROFILE_TYPE = new Map([
    ['Attacks', 'attack'],
    ['Leadership', 'leadership'],
    ['Active Superpowers', 'active'],
    ['Reactive Superpowers', 'reactive'],
    ['Innate Superpowers', 'innate'],
]);
const SENTENCE_PATTERN = / .*\.$/s;

// Authors sometimes choose the wrong profile type, so a type that they typed into a characteristic takes precedence.
function getAbilityType({type, values}) {
    const typedValues = Object.values(values).map((value) => value.toLowerCase());
    return SUPERPOWER_TYPES.find((superpowerType) => typedValues.includes(superpowerType)) ?? ABILITY_TYPES_BY_PROFILE_TYPE.get(type);
}

// They also sometimes type the rules into the wrong characteristic.
function getRulesText({values}) {
    return values['Special Rules'] || Object.values(values).find((value) => SENTENCE_PATTERN.test(value));
}

/** Returns the ability that `profile` describes, or null if it describes none. */
export function convertAbility(profile, reportWarning) {
    const type = getAbilityType(profile);
    if (!type) {
        reportWarning(`its profile "${profile.name}" is omitted, because "${profile.type}" is not an ability type`);
        return null;
    }
    const {Cost: cost, Type: damageType, Range: range, Strength: strength} = profile.values;
    const isAttack = type === 'attack';
    return {
        name: convertToTitleCase(profile.name).replace(/\[ /g, '['),
        type,
        ...(profile.side && {side: profile.side}),
        ...(cost && cost !== '-' && {cost: convertInteger(cost.toUpperCase())}),
        ...(isAttack && {damageType: expandAbbreviation(damageType), range, strength: convertInteger(strength)}),
        // Every line of an attack is a list item, so bullets would add nothing.
        text: convertText(getRulesText(profile), reportWarning, isAttack ? '' : undefined),
    };
}

import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import {normalizeName} from 'core/sync/normalizeName';

/**
 * The editor's values are a custom card's content, except for the abilities. Each of those has a `key` that survives reordering,
 * and keeps the fields of every ability type, so that changing the type and back loses nothing.
 */

export const VARIABLE_COST = 'X';

export const DEFAULT_CONTENT = {
    name: '',
    affiliationIds: [],
    threat: 3,
    healthyStamina: 5,
    injuredStamina: 5,
    physicalDefense: 3,
    energyDefense: 3,
    attackDefense: 3,
    speed: 'medium',
    size: 2,
    abilities: [],
};

const DEFAULT_ABILITY_VALUES = {name: '', type: 'attack', text: '', cost: 0, side: null, damageType: 'physical', range: '2', strength: 4};

/** An ability of these types is always in effect, so it shows no cost of 0. */
const PASSIVE_ABILITY_TYPES = ['innate', 'leadership'];

/** Returns the form values of `ability`, with a `key` that none of `otherAbilities` has. */
export function createAbilityValues(otherAbilities, ability = {}) {
    const key = Math.max(-1, ...otherAbilities.map((otherAbility) => otherAbility.key)) + 1;
    return convertAbilityToValues(ability, key);
}

function convertAbilityToValues(ability, key) {
    return {...DEFAULT_ABILITY_VALUES, ...omitBy(ability, isNil), key};
}

export function convertContentToValues(content) {
    return {...content, abilities: content.abilities.map(convertAbilityToValues)};
}

export function convertValuesToContent(values) {
    const hasTwoSides = values.injuredStamina > 0;
    return {...values, name: normalizeName(values.name), abilities: values.abilities.map((ability) => convertValuesToAbility(ability, hasTwoSides))};
}

function convertValuesToAbility({name, type, text, cost, side, damageType, range, strength}, hasTwoSides) {
    return {
        name: normalizeName(name),
        type,
        text: normalizeAbilityText(text),
        ...((cost !== 0 || !PASSIVE_ABILITY_TYPES.includes(type)) && {cost}),
        ...(side !== null && hasTwoSides && {side}),
        ...(type === 'attack' && {damageType, range, strength}),
    };
}

/** The server refuses NUL, which text pasted from a PDF can hold. */
export function normalizeAbilityText(text) {
    return text.replaceAll('\0', '').trim();
}

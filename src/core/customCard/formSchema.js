import mapValues from 'lodash/mapValues';
import {array, lazy, number, object, string} from 'yup';
import {normalizeName} from 'core/sync/normalizeName';
import {ABILITY_TYPES, DAMAGE_TYPES, SIDE_NAMES, SPEEDS} from 'server/domain/cardStats';
import {
    ABILITY_COST_RANGE,
    ATTACK_STRENGTH_RANGE,
    countCodePoints,
    DEFENSE_RANGE,
    HEALTHY_STAMINA_RANGE,
    INJURED_STAMINA_RANGE,
    MAX_ABILITY_COUNT,
    MAX_ABILITY_NAME_LENGTH,
    MAX_ABILITY_TEXT_LENGTH,
    MAX_ATTACK_RANGE_LENGTH,
    MAX_CUSTOM_CARD_AFFILIATION_COUNT,
    MAX_CUSTOM_CARD_NAME_LENGTH,
    SIZE_RANGE,
    THREAT_RANGE,
} from 'server/domain/limits';
import {normalizeAbilityText, VARIABLE_COST} from './formValues';

export const RANGES_BY_STAT = {
    threat: THREAT_RANGE,
    healthyStamina: HEALTHY_STAMINA_RANGE,
    injuredStamina: INJURED_STAMINA_RANGE,
    size: SIZE_RANGE,
    physicalDefense: DEFENSE_RANGE,
    energyDefense: DEFENSE_RANGE,
    attackDefense: DEFENSE_RANGE,
};

function createIntegerSchema({min, max}) {
    return number().required().integer().min(min).max(max);
}

/** Limits the code points of the text as it is saved, as the server does. Formik passes an empty string as undefined. */
function createTextSchema(maxLength, normalizeText) {
    return string()
        .transform(normalizeText)
        .test('maxLength', 'too_long', (text = '') => countCodePoints(text) <= maxLength);
}

function createNameSchema(maxLength) {
    return createTextSchema(maxLength, normalizeName).required('name_required');
}

const abilitySchema = object({
    name: createNameSchema(MAX_ABILITY_NAME_LENGTH),
    type: string().required().oneOf(ABILITY_TYPES),
    text: createTextSchema(MAX_ABILITY_TEXT_LENGTH, normalizeAbilityText),
    cost: lazy((cost) => (cost === VARIABLE_COST ? string() : createIntegerSchema(ABILITY_COST_RANGE))),
    side: string().nullable().oneOf(SIDE_NAMES),
    damageType: string().required().oneOf(DAMAGE_TYPES),
    range: createTextSchema(MAX_ATTACK_RANGE_LENGTH, normalizeName).required(),
    strength: createIntegerSchema(ATTACK_STRENGTH_RANGE),
});

/** The messages of the typed fields are the codes `name_required` and `too_long`. The other fields' controls offer valid values only. */
export const customCardSchema = object({
    name: createNameSchema(MAX_CUSTOM_CARD_NAME_LENGTH),
    affiliationIds: array(string().required()).required().max(MAX_CUSTOM_CARD_AFFILIATION_COUNT),
    ...mapValues(RANGES_BY_STAT, createIntegerSchema),
    speed: string().required().oneOf(SPEEDS),
    abilities: array(abilitySchema).required().max(MAX_ABILITY_COUNT),
});

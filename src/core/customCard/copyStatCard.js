import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import {getCardEntry} from 'core/catalog/cardEntries';
import {CONTENT_FIELD_BY_DEFENSE} from 'server/domain/customCardDefenses';
import {
    ABILITY_COST_RANGE,
    ATTACK_STRENGTH_RANGE,
    MAX_ABILITY_COUNT,
    MAX_ATTACK_RANGE_LENGTH,
    MAX_CUSTOM_CARD_AFFILIATION_COUNT,
    truncateCodePoints,
} from 'server/domain/limits';
import {RANGES_BY_STAT} from './formSchema';
import {DEFAULT_CONTENT} from './formValues';

/**
 * Returns the content of a custom card that starts from a catalog stat card. Numbers are clamped to the editor's ranges.
 * Text is copied whole, so the form reports any that is too long. A custom card has no keywords, so they become an innate ability
 * named `keywordsAbilityName`.
 */
export function copyStatCard(card, catalog, keywordsAbilityName) {
    const {affiliationIds, threat} = getCardEntry(catalog, card);
    const {sides, abilities} = card.stats;
    const stats = {...DEFAULT_CONTENT, ...(sides.length > 0 && getSideStats(sides)), threat: threat ?? DEFAULT_CONTENT.threat};
    const keywords = uniq(sides.flatMap((side) => side.keywords));
    const keywordAbilities = keywords.length > 0 ? [{name: keywordsAbilityName, type: 'innate', text: keywords.join(', ')}] : [];

    return {
        name: card.name,
        affiliationIds: affiliationIds.slice(0, MAX_CUSTOM_CARD_AFFILIATION_COUNT),
        ...mapValues(RANGES_BY_STAT, (range, stat) => clampNumber(stats[stat], range)),
        speed: stats.speed,
        abilities: [...abilities.map(copyAbility), ...keywordAbilities].slice(0, MAX_ABILITY_COUNT),
    };
}

function getSideStats(sides) {
    const healthySide = sides.find(({side}) => side === 'healthy') ?? sides[0];
    const injuredSide = sides.find((side) => side !== healthySide);
    const defenses = Object.entries(CONTENT_FIELD_BY_DEFENSE).map(([defense, field]) => [field, healthySide[defense]]);

    return {
        ...pick(healthySide, ['speed', 'size']),
        ...Object.fromEntries(defenses),
        healthyStamina: healthySide.stamina,
        injuredStamina: injuredSide?.stamina ?? 0,
    };
}

function copyAbility(ability) {
    return {
        ...pick(ability, ['name', 'type', 'text', 'side', 'damageType']),
        cost: clampNumber(ability.cost, ABILITY_COST_RANGE),
        strength: clampNumber(ability.strength, ATTACK_STRENGTH_RANGE),
        range: ability.range && truncateCodePoints(ability.range.trim(), MAX_ATTACK_RANGE_LENGTH),
    };
}

function clampNumber(value, {min, max}) {
    return typeof value === 'number' ? clamp(value, min, max) : value;
}

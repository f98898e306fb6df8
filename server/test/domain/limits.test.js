import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {parse} from 'yaml';
import {ABILITY_TYPES, DAMAGE_TYPES, SIDE_NAMES, SPEEDS} from '../../domain/cardStats.js';
import * as limits from '../../domain/limits.js';
import {REPORT_REASONS} from '../../domain/reportReasons.js';

const readOpenApiFile = (name) => parse(readFileSync(new URL(`../../openapi/${name}.yaml`, import.meta.url), 'utf8'));
const readProperties = (fileName, schemaName) => readOpenApiFile(fileName).components.schemas[schemaName].properties;
const convertRange = ({min, max}) => ({minimum: min, maximum: max});

describe('the OpenAPI files have the limits of the forms', () => {
    it('for a roster', () => {
        const list = {maxItems: limits.MAX_ROSTER_LIST_LENGTH};

        expect(readProperties('content', 'RosterContent')).toMatchObject({
            name: {maxLength: limits.MAX_ROSTER_NAME_LENGTH},
            characterRefs: list,
            tacticCardIds: list,
            crisisCardIds: list,
        });
    });

    it('for a custom card', () => {
        expect(readProperties('content', 'CustomCardContent')).toMatchObject({
            name: {maxLength: limits.MAX_CUSTOM_CARD_NAME_LENGTH},
            affiliationIds: {maxItems: limits.MAX_CUSTOM_CARD_AFFILIATION_COUNT},
            threat: convertRange(limits.THREAT_RANGE),
            healthyStamina: convertRange(limits.HEALTHY_STAMINA_RANGE),
            injuredStamina: convertRange(limits.INJURED_STAMINA_RANGE),
            physicalDefense: convertRange(limits.DEFENSE_RANGE),
            energyDefense: convertRange(limits.DEFENSE_RANGE),
            attackDefense: convertRange(limits.DEFENSE_RANGE),
            speed: {enum: SPEEDS},
            size: convertRange(limits.SIZE_RANGE),
            abilities: {maxItems: limits.MAX_ABILITY_COUNT},
        });
    });

    it('for an ability', () => {
        expect(readProperties('content', 'CustomAbility')).toMatchObject({
            name: {maxLength: limits.MAX_ABILITY_NAME_LENGTH},
            type: {enum: ABILITY_TYPES},
            text: {maxLength: limits.MAX_ABILITY_TEXT_LENGTH},
            cost: {anyOf: [convertRange(limits.ABILITY_COST_RANGE), {enum: ['X']}]},
            side: {enum: [...SIDE_NAMES, null]},
            damageType: {enum: [...DAMAGE_TYPES, null]},
            range: {maxLength: limits.MAX_ATTACK_RANGE_LENGTH},
            strength: convertRange(limits.ATTACK_STRENGTH_RANGE),
        });
    });

    it('for an owned item', () => {
        expect(readProperties('content', 'OwnedItemContent').quantity.maximum).toBe(limits.MAX_QUANTITY);
    });

    it('for a display name', () => {
        expect(readProperties('account', 'AccountUpdate').displayName.maxLength).toBe(limits.MAX_DISPLAY_NAME_LENGTH);
    });

    it('for a report', () => {
        expect(readProperties('sharing', 'RosterReport').reason.enum).toEqual(REPORT_REASONS);
    });

    it('for a search query', () => {
        expect(readOpenApiFile('sharing').paths['/rosters/public'].get.parameters[0].schema.maxLength).toBe(limits.MAX_SEARCH_QUERY_LENGTH);
    });
});

import fastCheck from 'fast-check';
import {describe, expect, it} from 'vitest';
import {findCardStatsProblems, hasValidStats} from '../../domain/cardStats.js';
import {buildAbility, buildCrisisCard, buildSide, buildStatCard, buildTacticCard} from '../support/catalogBuilders.js';

describe('findCardStatsProblems', () => {
    it.each([
        ['a stat card with two sides', buildStatCard({sides: [buildSide(), buildSide({side: 'injured'})]})],
        ['a variable cost', buildStatCard({abilities: [buildAbility({cost: 'X'})]})],
        ['null in optional fields', buildStatCard({abilities: [buildAbility({cost: null, side: null, range: null})]})],
        ['an attack with no dice', buildStatCard({abilities: [buildAbility({type: 'attack', damageType: 'mystic', range: 'A*', strength: 0})]})],
        ['a tactic', buildTacticCard()],
        ['a crisis', buildCrisisCard()],
    ])('accepts %s', (_description, card) => {
        expect(findCardStatsProblems(card)).toEqual([]);
    });

    it.each([
        ['kind', buildTacticCard({kind: 'item'})],
        ['stats', buildTacticCard({stats: null})],
        ['stats.timing', buildTacticCard({stats: {timing: 'Active', abilities: []}})],
        ['stats.scoring', buildCrisisCard({stats: {setup: ''}})],
        ['stats.sides', buildStatCard({sides: []})],
        ['stats.sides', buildStatCard({sides: [buildSide(), buildSide()]})],
        ['stats.sides[0].keywords[0]', buildStatCard({sides: [buildSide({keywords: [3]})]})],
        ['stats.abilities[0]', buildStatCard({abilities: [null]})],
        ['stats.abilities[0].cost', buildStatCard({abilities: [buildAbility({cost: -1})]})],
        ['stats.abilities[0].strenght', buildStatCard({abilities: [buildAbility({strenght: 5})]})],
    ])('locates a problem in %s', (field, card) => {
        expect(findCardStatsProblems(card)).toMatchObject([{field}]);
    });

    it('states the expected and the received value', () => {
        expect(findCardStatsProblems(buildStatCard({sides: [buildSide({stamina: '6'})]}))).toEqual([
            {field: 'stats.sides[0].stamina', message: 'must be a non-negative integer, received "6"'},
        ]);
    });
});

describe('hasValidStats', () => {
    it('allows a field that a newer catalog adds', () => {
        expect(hasValidStats(buildStatCard({sides: [buildSide({baseSize: 35})]}))).toBe(true);
    });

    it('returns false for arbitrary JSON without throwing', () => {
        fastCheck.assert(
            fastCheck.property(fastCheck.jsonValue(), fastCheck.jsonValue(), (sides, ability) => {
                expect(hasValidStats(buildStatCard({sides, abilities: [ability]}))).toBe(false);
            }),
        );
    });
});

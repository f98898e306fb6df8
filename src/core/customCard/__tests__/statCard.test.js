import {findCardStatsProblems} from 'server/domain/cardStats';
import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {convertToStatCard} from '../statCard';

describe('convertToStatCard', () => {
    it('returns the shape of a catalog stat card', () => {
        expect(findCardStatsProblems(convertToStatCard(buildCustomCard({abilities: [buildAbility()]})))).toEqual([]);
    });

    it('gives each side its own stamina', () => {
        const {sides} = convertToStatCard(buildCustomCard({healthyStamina: 7, injuredStamina: 4})).stats;

        expect(sides).toMatchObject([
            {side: 'healthy', stamina: 7},
            {side: 'injured', stamina: 4},
        ]);
    });

    it('omits the injured side when injuredStamina is 0', () => {
        expect(convertToStatCard(buildCustomCard({injuredStamina: 0})).stats.sides).toMatchObject([{side: 'healthy'}]);
    });

    it('shows attackDefense as the mystic defense', () => {
        const [side] = convertToStatCard(buildCustomCard({physicalDefense: 1, energyDefense: 2, attackDefense: 6})).stats.sides;

        expect(side).toMatchObject({physicalDefense: 1, energyDefense: 2, mysticDefense: 6});
    });
});

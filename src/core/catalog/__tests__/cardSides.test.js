import {buildAbility, buildSide} from 'test/builders/catalog';
import {compareCardSides} from '../cardSides';

const sides = [buildSide({keywords: ['Flight', 'Stealth']}), buildSide({side: 'injured', stamina: 5, keywords: ['Flight', 'Climb']})];

describe('compareCardSides', () => {
    it('gives the other value of only the stats that differ', () => {
        const {stats} = compareCardSides({sides, abilities: []}, 'injured');

        expect(stats.filter(({otherValue}) => otherValue !== null)).toEqual([{name: 'stamina', value: 5, otherValue: 6}]);
    });

    it('marks an ability that the other side lacks as exclusive', () => {
        const abilities = [buildAbility(), buildAbility({name: 'Last Stand', side: 'injured'})];

        expect(compareCardSides({sides, abilities}, 'injured').abilities.map(({isExclusive}) => isExclusive)).toEqual([false, true]);
    });

    it('pairs an ability with its version on the other side', () => {
        const abilities = [buildAbility({side: 'healthy', cost: 2}), buildAbility({side: 'injured', cost: 1})];

        expect(compareCardSides({sides, abilities}, 'injured').abilities).toEqual([{ability: abilities[1], otherVersion: abilities[0], isExclusive: false}]);
    });

    it('marks a keyword that the other side lacks as exclusive', () => {
        expect(compareCardSides({sides, abilities: []}, 'injured').keywords).toEqual([
            {keyword: 'Flight', isExclusive: false},
            {keyword: 'Climb', isExclusive: true},
        ]);
    });

    it('names the abilities and keywords that only the other side has', () => {
        expect(compareCardSides({sides, abilities: [buildAbility({side: 'healthy'})]}, 'injured').missingNames).toEqual(['Tailwind', 'Stealth']);
    });

    it('shows the only side of a one-sided card without differences', () => {
        const comparison = compareCardSides({sides: [sides[0]], abilities: [buildAbility({side: 'healthy'})]}, 'injured');

        expect(comparison).toMatchObject({sideName: 'healthy', abilities: [{isExclusive: false}], missingNames: []});
    });
});

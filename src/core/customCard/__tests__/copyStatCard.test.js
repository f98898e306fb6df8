import times from 'lodash/times';
import {buildAbility, buildAffiliation, buildCatalog, buildCharacter, buildSide, buildStatCard} from 'test/builders/catalog';
import {copyStatCard} from '../copyStatCard';
import {customCardSchema} from '../formSchema';
import {convertContentToValues} from '../formValues';

function copyCard(cardOverrides) {
    const card = buildStatCard(cardOverrides);
    const catalog = buildCatalog({affiliations: [buildAffiliation()], characters: [buildCharacter({affiliationIds: ['skywatch'], threat: 5})], cards: [card]});
    return copyStatCard(card, catalog, 'Keywords');
}

describe('copyStatCard', () => {
    it('copies the character and the stats of both sides', () => {
        const content = copyCard({sides: [buildSide({speed: 'long', mysticDefense: 1}), buildSide({side: 'injured', stamina: 4})]});

        expect(content).toEqual({
            name: 'Stormcaller',
            affiliationIds: ['skywatch'],
            threat: 5,
            healthyStamina: 6,
            injuredStamina: 4,
            physicalDefense: 3,
            energyDefense: 4,
            attackDefense: 1,
            speed: 'long',
            size: 2,
            abilities: [],
        });
    });

    it('copies every field of an attack', () => {
        const attack = buildAbility({type: 'attack', cost: 'X', damageType: 'mystic', range: 'A*', strength: 7, side: 'injured'});

        expect(copyCard({abilities: [attack]}).abilities).toEqual([attack]);
    });

    it('gives a card with one side no injured stamina', () => {
        expect(copyCard({sides: [buildSide()]}).injuredStamina).toBe(0);
    });

    it('turns the keywords into one innate ability', () => {
        const sides = [buildSide({keywords: ['Flight']}), buildSide({side: 'injured', keywords: ['Flight', 'Stealth']})];

        expect(copyCard({sides}).abilities).toEqual([{name: 'Keywords', type: 'innate', text: 'Flight, Stealth'}]);
    });

    it.each([
        [
            'values outside the ranges',
            {sides: [buildSide({stamina: 80, size: 9})], abilities: times(15, () => buildAbility({type: 'attack', cost: 50, strength: 50, range: 'Special'}))},
        ],
        ['no sides', {sides: []}],
    ])('returns valid content for a card with %s', (_description, cardOverrides) => {
        expect(customCardSchema.isValidSync(convertContentToValues(copyCard(cardOverrides)))).toBe(true);
    });
});

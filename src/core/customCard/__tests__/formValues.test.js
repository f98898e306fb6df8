import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {convertContentToValues, convertValuesToContent, createAbilityValues} from '../formValues';

const ATTACK = {name: 'Scrap Bite', type: 'attack', text: 'Gain {power}.', cost: 0, damageType: 'energy', range: 'B3', strength: 5, side: 'injured'};

function convertThroughForm(contentOverrides) {
    return convertValuesToContent(convertContentToValues(buildCustomCard(contentOverrides).content));
}

describe('convertValuesToContent', () => {
    it('returns unedited content unchanged', () => {
        const abilities = [ATTACK, buildAbility({cost: 'X'}), buildAbility({type: 'innate'})];

        expect(convertThroughForm({abilities})).toStrictEqual(buildCustomCard({abilities}).content);
    });

    it('trims the name and collapses its whitespace', () => {
        expect(convertThroughForm({name: ' Tin \t Jackal\n'}).name).toBe('Tin Jackal');
    });

    it('keeps the line breaks of ability text and removes NUL', () => {
        expect(convertThroughForm({abilities: [buildAbility({text: 'Push.\u0000\nThrow.\n'})]}).abilities[0].text).toBe('Push.\nThrow.');
    });

    it('drops the attack fields of another ability type', () => {
        const [ability] = convertThroughForm({abilities: [{...ATTACK, type: 'reactive'}]}).abilities;

        expect(Object.keys(ability)).toEqual(['name', 'type', 'text', 'cost', 'side']);
    });

    it('keeps a cost above 0 on an innate ability', () => {
        expect(convertThroughForm({abilities: [buildAbility({type: 'innate', cost: 2})]}).abilities[0].cost).toBe(2);
    });

    it('drops the side of an ability on a card with one side', () => {
        expect(convertThroughForm({injuredStamina: 0, abilities: [ATTACK]}).abilities[0]).not.toHaveProperty('side');
    });
});

describe('createAbilityValues', () => {
    it('gives a restored ability a key that is not in use', () => {
        expect(createAbilityValues([{key: 4}, {key: 2}], {name: 'Salvage', key: 4})).toMatchObject({name: 'Salvage', key: 5});
    });
});

import times from 'lodash/times';
import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {customCardSchema} from '../formSchema';
import {convertContentToValues} from '../formValues';

function validateContent(contentOverrides) {
    return customCardSchema.validate(convertContentToValues(buildCustomCard(contentOverrides).content));
}

describe('customCardSchema', () => {
    it.each(['', '   ', '\u0000'])('requires a name instead of %j', async (name) => {
        await expect(validateContent({name})).rejects.toMatchObject({path: 'name', message: 'name_required'});
    });

    it('counts an emoji in the name as one character', async () => {
        const name = '🦊'.repeat(40);

        await expect(validateContent({name})).resolves.toMatchObject({name});
    });

    it('accepts the maximum number of abilities at their maximum length', async () => {
        const abilities = times(12, () => buildAbility({name: 'n'.repeat(100), text: 't'.repeat(1000), cost: 'X'}));

        await expect(validateContent({abilities})).resolves.toMatchObject({abilities});
    });

    it.each([
        ['name', {name: 'n'.repeat(41)}],
        ['threat', {threat: 0}],
        ['threat', {threat: 11}],
        ['healthyStamina', {healthyStamina: 0}],
        ['attackDefense', {attackDefense: -1}],
        ['size', {size: 6}],
        ['speed', {speed: 'fast'}],
        ['abilities', {abilities: times(13, () => buildAbility())}],
        ['abilities[0].name', {abilities: [buildAbility({name: ''})]}],
        ['abilities[0].text', {abilities: [buildAbility({text: 't'.repeat(1001)})]}],
        ['abilities[0].cost', {abilities: [buildAbility({cost: 21})]}],
    ])('rejects a value of %s that the server refuses', async (path, contentOverrides) => {
        await expect(validateContent(contentOverrides)).rejects.toMatchObject({path});
    });
});

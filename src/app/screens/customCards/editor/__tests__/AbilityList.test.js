import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {renderCustomCardEditor} from 'test/renderCustomCardEditor';

const SALVAGE = buildAbility({name: 'Salvage', cost: 2, text: 'Gain 1 now.'});
const HOWL = buildAbility({name: 'Howl', cost: 1});

function renderAbilities(abilities) {
    return renderCustomCardEditor({account: {customCards: [buildCustomCard({abilities})]}});
}

describe('AbilityList', () => {
    it('adds an attack with its own fields', async () => {
        const {user, pressButton, enterText, getSavedContent} = await renderAbilities([]);
        await pressButton('Add ability');
        await enterText('Ability name', 'Arc Beam');
        for (const name of ['Energy', 'Beam', 'Injured']) {
            await user.press(screen.getByRole('tab', {name}));
        }
        await pressButton('Increase Range');
        await pressButton('Increase Dice');
        await pressButton('Increase Cost');

        await pressButton('Save');

        expect(getSavedContent().abilities).toEqual([
            {name: 'Arc Beam', type: 'attack', text: '', cost: 1, damageType: 'energy', range: 'B3', strength: 5, side: 'injured'},
        ]);
    });

    it('saves a variable cost', async () => {
        const {user, pressButton, getSavedContent} = await renderAbilities([SALVAGE]);
        await pressButton('Edit Salvage');

        await user.press(screen.getByRole('checkbox', {name: 'Variable cost (X)'}));
        await pressButton('Save');

        expect(getSavedContent().abilities[0].cost).toBe('X');
    });

    it('inserts a symbol at the caret', async () => {
        const {pressButton} = await renderAbilities([SALVAGE]);
        await pressButton('Edit Salvage');
        fireEvent(screen.getByLabelText('Ability text'), 'selectionChange', {nativeEvent: {selection: {start: 6, end: 6}}});

        await pressButton('Insert the power symbol');
        await pressButton('Insert the wild symbol');

        expect(screen.getByLabelText('Ability text')).toHaveDisplayValue('Gain 1{power}{wild} now.');
    });

    it('reorders abilities', async () => {
        const {pressButton, getSavedContent} = await renderAbilities([SALVAGE, HOWL]);

        await pressButton('Move Howl up');
        await pressButton('Save');

        expect(getSavedContent().abilities).toEqual([HOWL, SALVAGE]);
    });

    it('restores a removed ability without undoing later edits', async () => {
        const {pressButton, getSavedContent} = await renderAbilities([SALVAGE, HOWL]);
        await pressButton('Edit Salvage');
        await pressButton('Remove ability');
        await pressButton('Edit Howl');
        await pressButton('Increase Cost');

        await pressButton('Undo');
        await pressButton('Save');

        expect(getSavedContent().abilities).toEqual([SALVAGE, {...HOWL, cost: 2}]);
    });

    it('opens a collapsed ability that blocks saving', async () => {
        const {pressButton} = await renderAbilities([SALVAGE]);
        await pressButton('Add ability');
        await pressButton('Done');

        await pressButton('Save');

        expect(screen.getByRole('button', {name: 'Edit Unnamed ability'})).toBeExpanded();
        expect(screen.getByText('Name required')).toBeOnTheScreen();
    });

    it('names the limit instead of adding a 13th ability', async () => {
        const {pressButton} = await renderAbilities(times(12, () => HOWL));

        await pressButton('Add ability');

        expect(screen.getByText('A card can have up to 12 abilities.')).toBeOnTheScreen();
        expect(screen.getByText('12/12')).toBeOnTheScreen();
    });
});

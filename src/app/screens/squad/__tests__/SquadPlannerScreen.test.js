import {screen} from '@testing-library/react-native';
import {buildCharacterRefs, buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {SquadPlannerScreen} from '../SquadPlannerScreen';

const CHARACTER_IDS = ['stormcaller', 'kestrel', 'elan', 'old-fang', 'ash-walker', 'vigil-elder', 'vigil-heir'];

const getCandidate = (name) => screen.getByLabelText(name, {exact: false});

/** The limit starts at 17. */
async function renderPlanner(memberNames, characterIds = CHARACTER_IDS) {
    const callbacks = {onAddCharacters: jest.fn(), onOpenEntry: jest.fn()};
    const rosters = [{id: 'roster-1', content: buildRosterContent({characterRefs: buildCharacterRefs(characterIds)})}];
    const {user} = await renderWithProviders(<SquadPlannerScreen rosterId="roster-1" {...callbacks} />, {
        tables: buildRosterTables(),
        account: {rosters},
    });
    for (const name of memberNames) {
        await user.press(getCandidate(name));
    }
    return {user, ...callbacks};
}

describe('SquadPlannerScreen', () => {
    it.each([
        ['13 threat left.', ['Stormcaller']],
        ['Élan fills the last 2 exactly.', ['Stormcaller', 'Old Fang', 'Ruth Vance', 'Kestrel']],
        ['Any of 3 characters fills the last 3 exactly.', ['Stormcaller', 'Old Fang', 'Ruth Vance', 'Élan']],
        ['1 threat left, and nobody else fits.', ['Stormcaller', 'Old Fang', 'Kestrel', 'Ash-Walker', 'Élan']],
        ['Exactly at the limit.', ['Stormcaller', 'Old Fang', 'Ruth Vance', 'Kestrel', 'Élan']],
        ['1 over the limit. Take someone out.', ['Stormcaller', 'Old Fang', 'Ruth Vance', 'Kestrel', 'Ash-Walker']],
    ])('says %j', async (expectedHint, memberNames) => {
        await renderPlanner(memberNames);

        expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    });

    it('keeps the squad when the limit changes', async () => {
        const {user} = await renderPlanner(['Stormcaller']);

        await user.press(screen.getByRole('radio', {name: 'Threat limit 18'}));

        expect(screen.getByText('4 of 18 threat')).toBeOnTheScreen();
    });

    it('removes a member on a second tap', async () => {
        await renderPlanner(['Stormcaller', 'Kestrel', 'Stormcaller']);

        expect(screen.getByText('3 of 17 threat')).toBeOnTheScreen();
    });

    it('restores a cleared squad on Undo', async () => {
        const {user} = await renderPlanner(['Stormcaller']);
        await user.press(screen.getByRole('button', {name: 'Clear the squad'}));
        expect(getCandidate('Stormcaller')).not.toBeChecked();

        await user.press(screen.getByRole('button', {name: 'Undo'}));

        expect(getCandidate('Stormcaller')).toBeChecked();
    });

    it('opens a character’s card on a long press', async () => {
        const {user, onOpenEntry} = await renderPlanner([]);

        await user.longPress(getCandidate('Kestrel'));

        expect(onOpenEntry).toHaveBeenCalledWith(expect.objectContaining({id: 'kestrel'}), expect.any(Array));
    });

    it('names the affiliation that an unusable tactic requires', async () => {
        await renderPlanner(['Old Fang']);

        expect(screen.getByLabelText('Unusable tactics')).toHaveTextContent(/Air Cover.*Requires affiliation Skywatch/);
    });

    it('shows the whole name and alter ego of characters that share a name', async () => {
        await renderPlanner([]);

        expect(screen.getByText('Vigil Ruth Vance')).not.toHaveProp('numberOfLines');
    });

    it('offers to add characters to a roster without any', async () => {
        const {user, onAddCharacters} = await renderPlanner([], []);

        await user.press(screen.getByRole('button', {name: 'Add characters'}));

        expect(onAddCharacters).toHaveBeenCalled();
    });
});

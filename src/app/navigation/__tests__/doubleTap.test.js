import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {AppNavigator} from '../AppNavigator';

async function pressTwice(button) {
    fireEvent.press(button);
    fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('a double tap', () => {
    it.each([
        ['a roster', /^League night/],
        ['New Roster', 'New Roster'],
    ])('on %s opens one editor', async (_description, buttonName) => {
        const account = {rosters: [{id: 'roster-1', content: buildRosterContent()}]};
        const {user} = await renderWithProviders(<AppNavigator />, {tables: buildRosterTables(), account});
        await user.press(await screen.findByRole('tab', {name: 'Rosters'}));

        await pressTwice(await screen.findByRole('button', {name: buttonName}));

        expect(screen.getAllByPlaceholderText('Name your roster', {includeHiddenElements: true})).toHaveLength(1);
    });

    it('on Affiliations opens one progress screen', async () => {
        const {user} = await renderWithProviders(<AppNavigator />, {tables: buildRosterTables()});
        await user.press(await screen.findByRole('tab', {name: 'Collection'}));

        await pressTwice(await screen.findByRole('button', {name: 'Progress by affiliation'}));

        expect(screen.getAllByText('Progress by affiliation', {includeHiddenElements: true})).toHaveLength(1);
    });

    it('on Save closes the custom card editor only', async () => {
        const {user} = await renderWithProviders(<AppNavigator />, {tables: buildRosterTables(), account: {}});
        await user.press(await screen.findByRole('tab', {name: 'Collection'}));
        await user.press(await screen.findByText('Custom cards'));
        await user.press(await screen.findByText('Make a card'));
        await user.paste(await screen.findByLabelText('Name'), 'Tin Jackal');

        await pressTwice(screen.getByLabelText('Save'));

        expect(screen.getByRole('button', {name: /Tin Jackal/})).toBeOnTheScreen();
    });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {AppNavigator} from '../AppNavigator';

describe('a double tap', () => {
    it.each([
        ['a roster', /^League night/],
        ['New Roster', 'New Roster'],
    ])('on %s opens one editor', async (_description, buttonName) => {
        const account = {rosters: [{id: 'roster-1', content: buildRosterContent()}]};
        const {user} = await renderWithProviders(<AppNavigator />, {tables: buildRosterTables(), account});
        await user.press(await screen.findByRole('tab', {name: 'Rosters'}));
        const button = await screen.findByRole('button', {name: buttonName});

        fireEvent.press(button);
        fireEvent.press(button);
        await act(() => jest.runOnlyPendingTimersAsync());

        expect(screen.getAllByPlaceholderText('Name your roster', {includeHiddenElements: true})).toHaveLength(1);
    });
});

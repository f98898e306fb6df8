import {screen} from '@testing-library/react-native';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {buildCharacter, buildRosterFormat} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {RosterPickerScreen} from '../picker/RosterPickerScreen';

async function renderPicker(section, {content, tables, account} = {}) {
    const {store, user} = await renderWithProviders(<RosterPickerScreen rosterId="roster-1" initialSection={section} />, {
        tables: buildRosterTables(tables),
        account: {rosters: [{id: 'roster-1', content: buildRosterContent(content)}], ...account},
    });
    return {user, getContent: () => selectWorkingCopy(store.getState(), 'roster-1').content};
}

describe('RosterPickerScreen', () => {
    it("lists the roster's affiliation first", async () => {
        await renderPicker('characters', {content: {affiliationId: 'wildkin'}});

        expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Old Fang/);
    });

    it('lists the cards of a full section first', async () => {
        await renderPicker('secure');

        expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(/Ion Storm/);
    });

    it('omits a character without a stat card', async () => {
        await renderPicker('characters', {tables: {characters: [buildCharacter(), buildCharacter({name: 'Apogee', cardIds: []})]}});

        expect(screen.getByRole('checkbox')).toHaveTextContent(/Stormcaller/);
    });

    it('marks the cards that the roster holds', async () => {
        await renderPicker('tactics');

        expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(/Air Cover/);
    });

    it('removes a marked card on a tap', async () => {
        const {user, getContent} = await renderPicker('tactics');

        await user.press(screen.getByRole('checkbox', {name: /Air Cover/}));

        expect(getContent().tacticCardIds).toEqual([]);
    });

    it('refuses a fourth Secure crisis', async () => {
        const {user} = await renderPicker('secure');

        await user.press(screen.getByRole('checkbox', {name: /Harbor Fog/}));

        expect(screen.getByText('A roster holds up to 3 Secure crises. Remove one first.')).toBeOnTheScreen();
    });

    it('flags a banned card before it is added', async () => {
        await renderPicker('tactics', {content: {formatId: 'event'}, tables: {rosterFormats: [buildRosterFormat({bannedCardIds: ['tactic-plan-b']})]}});

        expect(screen.getByRole('checkbox', {name: /Plan B/})).toHaveTextContent(/Banned in Event format/);
    });

    it('tells two characters of one name apart', async () => {
        const {user} = await renderPicker('characters');

        await user.paste(screen.getByLabelText('Search characters'), 'vigil');

        expect(screen.getByRole('checkbox', {name: /Noor Haddad/})).toBeOnTheScreen();
    });

    it('adds a custom card', async () => {
        const customCards = [{id: 'custom-1', content: buildCustomCard().content}];
        const {user, getContent} = await renderPicker('characters', {account: {customCards}});

        await user.press(screen.getByRole('checkbox', {name: /Tin Jackal/}));

        expect(getContent().characterRefs).toContainEqual({id: 'custom-1', custom: true});
    });

    it('filters to owned cards', async () => {
        const ownedItems = [{id: 'card:tactic-downlink', content: {itemType: 'card', itemId: 'tactic-downlink', quantity: 1}}];
        const {user} = await renderPicker('tactics', {account: {ownedItems}});

        await user.press(screen.getByRole('button', {name: 'Owned only'}));

        expect(screen.getByRole('checkbox')).toHaveTextContent(/Downlink/);
    });
});

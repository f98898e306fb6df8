import {screen} from '@testing-library/react-native';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {buildCharacterRefs, buildRosterTables} from 'test/builders/roster';
import {createFakeLeaveGuard} from 'test/fakes/createFakeLeaveGuard';
import {renderWithProviders} from 'test/renderWithProviders';
import {RosterImportScreen} from '../import/RosterImportScreen';

const TWO_ROSTER_CODES = '00100101,00100301,00100302,00100303\n00100103,00100303,00100304,00100305';

async function pasteText(clipboardText) {
    const onOpenSharedRoster = jest.fn();
    const {store, services, user} = await renderWithProviders(
        <RosterImportScreen leaveGuard={createFakeLeaveGuard()} onOpenRoster={jest.fn()} onOpenSharedRoster={onOpenSharedRoster} />,
        {
            tables: buildRosterTables(),
        },
    );
    services.clipboard.getText.mockResolvedValue(clipboardText);
    await user.press(screen.getByRole('button', {name: 'Paste'}));
    return {user, onOpenSharedRoster, getImportedContent: () => selectWorkingCopies(store.getState())[0].content};
}

async function reviewText(text) {
    const rendered = await pasteText(text);
    await rendered.user.press(screen.getByRole('button', {name: 'Review'}));
    return rendered;
}

describe('RosterImportScreen', () => {
    it('reports an empty clipboard', async () => {
        await pasteText('');

        expect(screen.getByText('There’s no text on the clipboard')).toBeOnTheScreen();
    });

    it('names the length limit', async () => {
        await pasteText('x'.repeat(20001));

        expect(screen.getByText(/20,001 characters, and the limit is 20,000/)).toBeOnTheScreen();
    });

    it('reports text without a card', async () => {
        await reviewText('See you at eight');

        expect(screen.getByText('No cards found')).toBeOnTheScreen();
    });

    it('lists the item codes that it does not import', async () => {
        await reviewText('00100101-00990101,00100103-00990102');

        expect(screen.getByText('00990101 · 00990102')).toBeOnTheScreen();
    });

    it('summarizes a code that was pasted twice', async () => {
        await reviewText('00100101,0010010300100101,00100103');

        expect(screen.getByText('Stormcaller and 1 more were repeated, so each is added once.')).toBeOnTheScreen();
    });

    it('says how many rosters the text holds', async () => {
        await reviewText(TWO_ROSTER_CODES);

        expect(screen.getByText('Roster 1 of 2 in this text')).toBeOnTheScreen();
    });

    it('imports only the first of several rosters', async () => {
        const {user, getImportedContent} = await reviewText(TWO_ROSTER_CODES);

        await user.press(screen.getByRole('button', {name: /^Import \d/}));

        expect(getImportedContent().characterRefs).toEqual(buildCharacterRefs(['stormcaller']));
    });

    it('imports the next roster on request', async () => {
        const {user, getImportedContent} = await reviewText(TWO_ROSTER_CODES);

        await user.press(screen.getByRole('button', {name: /Show next/}));
        await user.press(screen.getByRole('button', {name: /^Import \d/}));

        expect(getImportedContent().characterRefs).toEqual(buildCharacterRefs(['elan']));
    });

    it('opens a share link in the viewer', async () => {
        const {onOpenSharedRoster} = await reviewText('Try this: rollcall://r/abcdefgh23');

        expect(onOpenSharedRoster).toHaveBeenCalledWith('abcdefgh23');
    });

    it('reviews a list that ends with a share link', async () => {
        await reviewText('Stormcaller\nOld Fang\nrollcall://r/abcdefgh23');

        expect(screen.getByRole('button', {name: 'Import 2 cards'})).toBeOnTheScreen();
    });

    it('disables the import while a question is unanswered', async () => {
        await reviewText('Stormcaller\nVigil');

        expect(screen.getByRole('button', {name: 'Import 1 card'})).toBeDisabled();
    });

    it('imports the chosen character', async () => {
        const {user, getImportedContent} = await reviewText('Stormcaller\nVigil');

        await user.press(screen.getByRole('radio', {name: /Noor Haddad/}));
        await user.press(screen.getByRole('button', {name: 'Import 2 cards'}));

        expect(getImportedContent().characterRefs).toEqual(buildCharacterRefs(['stormcaller', 'vigil-heir']));
    });

    it('imports the card that the player finds for an unknown name', async () => {
        const {user, getImportedContent} = await reviewText('Stormcaller\nGrandpa\nÉlan');

        await user.press(screen.getByRole('button', {name: /Grandpa/}));
        await user.paste(await screen.findByLabelText('Search cards'), 'fang');
        await user.press(screen.getByRole('button', {name: /Old Fang/}));
        await user.press(await screen.findByRole('button', {name: 'Import 3 cards'}));

        expect(getImportedContent().characterRefs).toEqual(buildCharacterRefs(['stormcaller', 'old-fang', 'elan']));
    });

    it.each([
        ['00100102,00100101', 'Stormcaller’s Skywatch'],
        ['00100104,00100103', 'K’Tharr’s roster'],
    ])('names the untitled roster %s %j', async (text, expectedName) => {
        const {user, getImportedContent} = await reviewText(text);

        await user.press(screen.getByRole('button', {name: 'Import 2 cards'}));

        expect(getImportedContent().name).toBe(expectedName);
    });

    it('omits a close match that is unchecked', async () => {
        const {user, getImportedContent} = await reviewText('Stormcaller\nOld Fnag');

        await user.press(screen.getByRole('checkbox', {name: /Old Fnag/}));
        await user.press(screen.getByRole('button', {name: 'Import 1 card'}));

        expect(getImportedContent().characterRefs).toEqual(buildCharacterRefs(['stormcaller']));
    });
});

import {act, screen} from '@testing-library/react-native';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {editRosterDraft} from 'app/store/rosterThunks';
import {getEntry} from 'core/catalog/entries';
import {buildCatalog} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables, SECURE_IDS} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {AddToRosterButton} from '../cardDetail/AddToRosterButton';
import {RostersWithCardSection} from '../cardDetail/RostersWithCardSection';

const ROSTER_ID = 'roster-1';

async function renderCardActions(entryId, {entryType = 'character', visibility} = {}) {
    const tables = buildRosterTables();
    const props = {entry: getEntry(buildCatalog(tables), entryType, entryId), onOpenRoster: jest.fn()};
    const {store, user} = await renderWithProviders(
        <>
            <RostersWithCardSection {...props} />
            <AddToRosterButton {...props} />
        </>,
        {tables, account: {rosters: [{id: ROSTER_ID, content: buildRosterContent(), visibility}]}},
    );

    async function addToRoster(name) {
        await user.press(screen.getByRole('button', {name: 'Add to roster'}));
        await user.press(await screen.findByRole('button', {name}));
    }
    return {store, user, addToRoster, onOpenRoster: props.onOpenRoster};
}

describe('AddToRosterButton', () => {
    it('saves the card into a saved roster', async () => {
        const {store, addToRoster} = await renderCardActions('elan');

        await addToRoster(/League night/);

        await screen.findByText('Added to “League night”');
        expect(selectWorkingCopy(store.getState(), ROSTER_ID).record.content.characterRefs).toEqual(buildCharacterRefs(['stormcaller', 'elan']));
    });

    it("does not save a roster's other unsaved changes", async () => {
        const {store, addToRoster} = await renderCardActions('elan');
        await act(async () => store.dispatch(editRosterDraft(ROSTER_ID, (content) => ({...content, name: 'Unsaved name'}))));

        await addToRoster(/Unsaved name/);

        expect(selectWorkingCopy(store.getState(), ROSTER_ID).record.content).toEqual(buildRosterContent());
    });

    it.each([
        ['private', 'Added to “League night”. Call the Hunt · Requires affiliation Wildkin'],
        ['public', 'Added to “League night”. It’s invalid, so it’s hidden from Published until you fix it.'],
    ])('warns when the card invalidates a %s roster', async (visibility, expectedMessage) => {
        const {addToRoster} = await renderCardActions('tactic-call-the-hunt', {entryType: 'tactic', visibility});

        await addToRoster(/League night/);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('marks a roster whose section is full', async () => {
        const {user} = await renderCardActions(SECURE_IDS[3], {entryType: 'crisis'});

        await user.press(screen.getByRole('button', {name: 'Add to roster'}));

        expect(await screen.findByRole('button', {name: /League night/})).toHaveTextContent(/Full$/);
    });

    it('refuses a duplicate with a message', async () => {
        const {addToRoster} = await renderCardActions('stormcaller');

        await addToRoster(/League night/);

        expect(screen.getByText('Stormcaller is already in this roster.', {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it("opens a new roster of the card's affiliation", async () => {
        const {store, addToRoster, onOpenRoster} = await renderCardActions('old-fang');

        await addToRoster('New Roster');

        const [rosterId] = onOpenRoster.mock.lastCall;
        expect(selectWorkingCopy(store.getState(), rosterId).content).toMatchObject({
            affiliationId: 'wildkin',
            characterRefs: buildCharacterRefs(['old-fang']),
        });
    });
});

describe('RostersWithCardSection', () => {
    it('lists a roster that holds the card', async () => {
        await renderCardActions('stormcaller');

        expect(screen.getByRole('button', {name: /League night/})).toBeOnTheScreen();
    });

    it('is absent when no roster holds the card', async () => {
        await renderCardActions('elan');

        expect(screen.queryByText('In your rosters')).toBeNull();
    });
});

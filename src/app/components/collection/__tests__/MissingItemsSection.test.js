import {act, screen} from '@testing-library/react-native';
import {saveRecord} from 'app/sync/recordThunks';
import {indexCustomEntries} from 'core/customCard/customEntries';
import {resolveRoster} from 'core/roster/resolveRoster';
import {createRosterContent} from 'core/roster/rosterContent';
import {OWNED_ITEM} from 'core/sync/recordTypes';
import {buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {buildCustomCard} from 'test/builders/customCard';
import {buildCharacterRefs} from 'test/builders/roster';
import {renderWithProviders} from 'test/renderWithProviders';
import {MissingItemsSection} from '../MissingItemsSection';

const tables = buildCollectionTables();
const catalog = buildCatalog(tables);
const CORE_SET_OWNER = {ownedItems: [buildOwnedItem('box', 'box-core-set')]};

async function renderSection(contentFields, account = CORE_SET_OWNER) {
    const {items} = resolveRoster(createRosterContent(contentFields), catalog, indexCustomEntries([buildCustomCard()], catalog));
    const onOpenEntry = jest.fn();
    return {onOpenEntry, ...(await renderWithProviders(<MissingItemsSection items={items} onOpenEntry={onOpenEntry} />, {tables, account}))};
}

describe('MissingItemsSection', () => {
    it('names the missing card and the box set that adds it', async () => {
        await renderSection({characterRefs: buildCharacterRefs(['stormcaller', 'kestrel'])});

        expect(screen.getByText('You lack 1 card')).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: /Skywatch Pack/})).toHaveTextContent(/Adds Kestrel/);
    });

    it('does not say that the player lacks a card before the first pull', async () => {
        const {store} = await renderSection({characterRefs: buildCharacterRefs(['kestrel'])}, {isFirstPullDone: false});

        await act(() => store.dispatch(saveRecord({recordType: OWNED_ITEM, ...buildOwnedItem('box', 'box-core-set')})));

        expect(screen.getByText('Where to get these cards')).toBeOnTheScreen();
    });

    it('opens a suggested box set', async () => {
        const {user, onOpenEntry} = await renderSection({characterRefs: buildCharacterRefs(['kestrel'])});

        await user.press(screen.getByText('Skywatch Pack'));

        expect(onOpenEntry).toHaveBeenCalledWith(expect.objectContaining({key: 'boxSet:box-skywatch-pack'}));
    });

    it('names a card that no box set holds', async () => {
        await renderSection({tacticCardIds: ['tactic-plan-b']});

        expect(screen.getByRole('button', {name: /Plan B/})).toHaveTextContent(/Not in any box set/);
    });

    it('does not count custom or unknown cards as missing', async () => {
        await renderSection({characterRefs: [...buildCharacterRefs(['stormcaller', 'unknown']), {id: 'custom-tin-jackal', custom: true}]});

        expect(screen.getByText('You own everything here')).toBeOnTheScreen();
    });

    it('stays collapsed for a guest until it is pressed', async () => {
        const {user} = await renderSection({characterRefs: buildCharacterRefs(['kestrel'])}, null);
        expect(screen.queryByText('Skywatch Pack')).not.toBeOnTheScreen();

        await user.press(screen.getByRole('button', {expanded: false}));

        expect(screen.getByText('Skywatch Pack')).toBeOnTheScreen();
    });

    it('does not tell a player without a collection that they lack cards', async () => {
        await renderSection({characterRefs: buildCharacterRefs(['kestrel'])}, {});

        expect(screen.getByRole('button')).toHaveTextContent(/^Where to get these cards/);
    });

    it('renders nothing for an empty roster', async () => {
        await renderSection({});

        expect(screen.queryByText('Your collection')).not.toBeOnTheScreen();
    });
});

import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildBrowseTables} from 'test/builders/browse';
import {buildCharacter, buildStatCard} from 'test/builders/catalog';
import {buildOwnedItem} from 'test/builders/collection';
import {EDITED_AT, publishCatalogUpdate} from 'test/publishCatalogUpdate';
import {expectRows, renderCatalogScreen} from 'test/renderCatalogScreen';

const expectEntries = (expectedNames) => expectRows('catalog-entry', expectedNames);

describe('Catalog segments', () => {
    it('lists characters by name', async () => {
        await renderCatalogScreen();

        expectEntries(['Élan', 'Kestrel', 'Old Fang', 'Stormcaller']);
    });

    it.each([
        ['Tactics', '3 tactics'],
        ['Crises', '2 crises'],
        ['Miniatures', '1 miniature'],
        ['Box Sets', '2 box sets'],
    ])('counts the entries of %s', async (segmentName, expectedCount) => {
        const {pressControl} = await renderCatalogScreen();

        await pressControl('tab', segmentName);

        expect(screen.getByRole('heading', {name: expectedCount})).toBeOnTheScreen();
    });

    it('tells two characters with one name apart by their alter egos', async () => {
        const characters = ['Jun Pike', 'Odessa Pike'].map((alterEgo) => buildCharacter({id: alterEgo, name: 'Porchlight', alterEgo}));

        await renderCatalogScreen({tables: {characters}});

        expectEntries(['Jun Pike', 'Odessa Pike']);
    });

    it('opens an entry with the list that it is in', async () => {
        const {pressControl, onOpenEntry} = await renderCatalogScreen();

        await pressControl('button', /Kestrel/);

        expect(onOpenEntry.mock.lastCall).toMatchObject([{id: 'kestrel'}, [{id: 'elan'}, {id: 'kestrel'}, {id: 'old-fang'}, {id: 'stormcaller'}]]);
    });

    it('opens an entry from the grid', async () => {
        const {pressControl, onOpenEntry} = await renderCatalogScreen();

        await pressControl('button', 'Show as grid');
        await pressControl('button', /Old Fang/);

        expect(onOpenEntry.mock.lastCall[0].id).toBe('old-fang');
    });

    it('sorts by the chosen order', async () => {
        const {pressControl} = await renderCatalogScreen();

        await pressControl('button', 'Sort: Name A–Z');
        await pressControl('radio', 'Highest threat');

        expectEntries(['Stormcaller', 'Kestrel', 'Old Fang', 'Élan']);
    });

    it('groups by affiliation', async () => {
        const {pressControl} = await renderCatalogScreen();

        await pressControl('button', /^Sort/);
        await pressControl('checkbox', 'Group by affiliation');

        expectEntries(['Kestrel', 'Stormcaller', 'Kestrel', 'Old Fang', 'Élan']);
    });

    it('explains a segment that the catalog has no entry for', async () => {
        const {pressControl} = await renderCatalogScreen({tables: buildBrowseTables({boxSets: []})});

        await pressControl('tab', 'Box Sets');

        expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    });

    it('checks the catalog version on pull to refresh', async () => {
        const {services} = await renderCatalogScreen();
        const requestSpy = jest.spyOn(services.api, 'request');

        await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

        expect(requestSpy).toHaveBeenCalledWith('GET', '/catalog/version');
    });

    it('counts updated cards on the What changed button', async () => {
        const {store} = await renderCatalogScreen();

        await publishCatalogUpdate(store, {cards: [buildStatCard({name: 'Kestrel', updatedAt: EDITED_AT})]});

        expect(screen.getByRole('button', {name: 'What changed, 1 card'})).toBeOnTheScreen();
    });
});

describe('Catalog filters', () => {
    it('shows the live result count in the sheet', async () => {
        const {pressControl} = await renderCatalogScreen();

        await pressControl('button', 'Threat');
        await pressControl('checkbox', 'Threat 3');

        expect(screen.getByRole('button', {name: 'Show 2 characters'})).toBeOnTheScreen();
    });

    it('offers only the filters of the segment', async () => {
        const {pressControl} = await renderCatalogScreen();

        await pressControl('tab', 'Crises');
        await pressControl('button', 'Filters');

        const labels = screen.getAllByRole('checkbox').map(({props}) => props.accessibilityLabel);
        expect(labels).toEqual(['Secure', 'Extract', 'Threat limit 17', 'Threat limit 18', 'Owned only']);
    });

    it('removes one filter with its chip', async () => {
        const {pressControl, selectFilters} = await renderCatalogScreen();
        await selectFilters('Skywatch', 'Threat 3');

        await pressControl('button', 'Remove Threat 3');

        expectEntries(['Kestrel', 'Stormcaller']);
    });

    it('resets only its own facet from a shortcut sheet', async () => {
        const {pressControl, selectFilters} = await renderCatalogScreen();
        await selectFilters('Skywatch');
        await pressControl('button', 'Threat');
        await pressControl('checkbox', 'Threat 3');

        await pressControl('button', 'Reset');

        expect(screen.getByRole('button', {name: 'Show 2 characters'})).toBeOnTheScreen();
    });

    it('carries the filters that apply to another segment', async () => {
        const {pressControl, selectFilters} = await renderCatalogScreen();
        await selectFilters('Skywatch', 'Threat 3');

        await pressControl('tab', 'Tactics');

        expectEntries(['Air Cover']);
    });

    it('keeps the filters of one segment while those of another change', async () => {
        const {pressControl, selectFilters} = await renderCatalogScreen();
        await selectFilters('Threat 3');
        await pressControl('tab', 'Tactics');
        await selectFilters('Reactive');

        await pressControl('tab', 'Characters');

        expectEntries(['Kestrel', 'Old Fang']);
    });

    it('names the filter whose removal fixes an empty list', async () => {
        const {selectFilters} = await renderCatalogScreen();

        await selectFilters('Skywatch', 'Threat 2');

        expect(screen.getByText('2 matches without “Threat 2”')).toBeOnTheScreen();
    });

    it('lists only owned entries', async () => {
        const {pressControl} = await renderCatalogScreen({account: {ownedItems: [buildOwnedItem('box', 'box-core-set')]}});

        await pressControl('button', 'Owned only');

        expectEntries(['Stormcaller']);
    });

    it('leads a player who owns nothing to the collection', async () => {
        const {pressControl, onOpenCollection} = await renderCatalogScreen();

        await pressControl('button', 'Owned only');
        await pressControl('button', 'Open Collection');

        expect(onOpenCollection).toHaveBeenCalledTimes(1);
    });
});

import {screen} from '@testing-library/react-native';
import {renderCatalogScreen} from 'test/renderCatalogScreen';

async function renderAfterSearch(queryText) {
    const context = await renderCatalogScreen();
    await context.typeQuery(queryText, {submitEditing: true});
    await context.pressControl('button', 'Clear search');
    return context;
}

describe('recent searches', () => {
    it('records a search when a result is opened', async () => {
        const {pressControl, typeQuery} = await renderCatalogScreen();
        await typeQuery('kes');

        await pressControl('button', /Kestrel/);
        await pressControl('button', 'Clear search');

        expect(screen.getByRole('button', {name: 'kes'})).toBeOnTheScreen();
    });

    it('does not record a search that was only typed', async () => {
        const {pressControl, typeQuery} = await renderCatalogScreen();
        await typeQuery('kes');

        await pressControl('button', 'Clear search');

        expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
    });

    it('repeats a submitted search', async () => {
        const {pressControl} = await renderAfterSearch('kes');

        await pressControl('button', 'kes');

        expect(screen.getByRole('button', {name: /Kestrel/})).toBeOnTheScreen();
    });

    it('removes one search', async () => {
        const {pressControl} = await renderAfterSearch('kes');

        await pressControl('button', 'Remove “kes” from recent searches');

        expect(screen.queryByText('kes')).not.toBeOnTheScreen();
    });

    it('restores cleared searches on Undo', async () => {
        const {pressControl} = await renderAfterSearch('kes');
        await pressControl('button', 'Clear');

        await pressControl('button', 'Undo');

        expect(screen.getByRole('button', {name: 'kes'})).toBeOnTheScreen();
    });
});

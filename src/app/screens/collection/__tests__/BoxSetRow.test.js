import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables} from 'test/builders/collection';
import {renderWithProviders} from 'test/renderWithProviders';
import {BoxSetRow} from '../BoxSetRow';

const tables = buildCollectionTables();

describe('BoxSetRow', () => {
    it('re-renders only when its own box set or contents change', async () => {
        const recordRender = jest.fn();
        const rows = buildCatalog(tables).entriesByType.boxSet.map((entry) => (
            <Profiler key={entry.key} id={entry.name} onRender={recordRender}>
                <BoxSetRow entry={entry} queryText="" />
            </Profiler>
        ));
        const {user} = await renderWithProviders(<>{rows}</>, {tables, account: {}});
        recordRender.mockClear();

        await user.press(screen.getByRole('checkbox', {name: 'Own Core Set'}));

        expect(new Set(recordRender.mock.calls.map(([id]) => id))).toEqual(new Set(['Core Set', 'Skywatch Pack']));
    });
});

import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {SHEET_ANIMATION_DURATION_MS} from 'app/components/SheetPanel';
import {CatalogScreen} from 'app/screens/catalog/CatalogScreen';
import {buildBrowseTables} from './builders/browse';
import {renderWithProviders} from './renderWithProviders';

/** Renders the Catalog on `buildBrowseTables`, and returns its callbacks and the player's actions. */
export async function renderCatalogScreen(storeOptions) {
    const callbacks = {
        onOpenEntry: jest.fn(),
        onOpenAffiliation: jest.fn(),
        onOpenErrata: jest.fn(),
        onOpenRule: jest.fn(),
        onOpenWhatChanged: jest.fn(),
        onOpenCollection: jest.fn(),
    };
    const context = await renderWithProviders(<CatalogScreen listRef={createRef()} isFocused {...callbacks} />, {tables: buildBrowseTables(), ...storeOptions});
    const pressControl = (role, name) => context.user.press(screen.getByRole(role, {name}));

    async function selectFilters(...names) {
        await pressControl('button', /^Filters/);
        for (const name of names) {
            await pressControl('checkbox', name);
        }
        await pressControl('button', /^Show \d/);
        await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_DURATION_MS));
    }

    return {
        ...context,
        ...callbacks,
        pressControl,
        selectFilters,
        typeQuery: (queryText, options) => context.user.type(screen.getByRole('searchbox'), queryText, options),
    };
}

/** Asserts that the elements with `testId` contain `expectedTexts`, one each and in order. */
export function expectRows(testId, expectedTexts) {
    const rows = screen.queryAllByTestId(testId);
    expect(rows).toHaveLength(expectedTexts.length);
    rows.forEach((row, index) => expect(row).toHaveTextContent(expectedTexts[index], {exact: false}));
}

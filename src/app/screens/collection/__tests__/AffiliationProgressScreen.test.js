import {screen} from '@testing-library/react-native';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {renderWithProviders} from 'test/renderWithProviders';
import {AffiliationProgressScreen} from '../AffiliationProgressScreen';

const tables = buildCollectionTables();
const account = {ownedItems: [buildOwnedItem('box', 'box-core-set'), buildOwnedItem('box', 'box-fang-pack')]};

describe('AffiliationProgressScreen', () => {
    it('shows the characters and tactics owned of each affiliation', async () => {
        await renderWithProviders(<AffiliationProgressScreen />, {tables, account});

        expect(screen.getByRole('button', {name: /Skywatch/})).toHaveTextContent(/66%1 of 2 characters\W+1 of 1 tactic/);
    });

    it('marks a complete affiliation', async () => {
        await renderWithProviders(<AffiliationProgressScreen />, {tables, account});

        expect(screen.getByRole('button', {name: /Wildkin/})).toHaveTextContent(/Complete/);
    });
});

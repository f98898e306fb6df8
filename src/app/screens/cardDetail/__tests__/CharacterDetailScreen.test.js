import {screen, within} from '@testing-library/react-native';
import {buildBoxSet, buildCharacter, buildMiniature, buildStatCard} from 'test/builders/catalog';
import {publishCatalogUpdate} from 'test/publishCatalogUpdate';
import {renderWithProviders} from 'test/renderWithProviders';
import {CharacterDetailScreen} from '../CharacterDetailScreen';

const statCard = buildStatCard();

function renderCharacter(tables) {
    return renderWithProviders(<CharacterDetailScreen characterId="stormcaller" />, {tables: {characters: [buildCharacter()], ...tables}});
}

describe('CharacterDetailScreen', () => {
    it('says that the stat card is missing', async () => {
        await renderCharacter();

        expect(screen.getByText(/stat card isn’t in the catalog yet/)).toBeOnTheScreen();
    });

    it('lists the box set of its miniature', async () => {
        await renderCharacter({miniatures: [buildMiniature()], boxSets: [buildBoxSet({miniatureIds: ['miniature-stormcaller']})]});

        expect(within(screen.getByLabelText('Comes in')).getByText('Core Set')).toBeOnTheScreen();
    });

    it('shows the stat card that an update adds', async () => {
        const {store} = await renderCharacter();

        await publishCatalogUpdate(store, {cards: [statCard]});

        expect(screen.getByLabelText('Stamina 6')).toBeOnTheScreen();
    });

    it('shows a retired stat card', async () => {
        await renderCharacter({deletedRows: [{table: 'cards', id: statCard.id, row: statCard}]});

        expect(screen.getByText('Card retired')).toBeOnTheScreen();
    });

    it('says when the character is not in the catalog', async () => {
        await renderCharacter({characters: []});

        expect(screen.getByText('Character not found')).toBeOnTheScreen();
    });
});

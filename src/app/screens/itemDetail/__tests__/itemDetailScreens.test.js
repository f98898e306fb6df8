import {screen, within} from '@testing-library/react-native';
import range from 'lodash/range';
import {buildAffiliation, buildBoxSet, buildCharacter, buildMiniature, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {AffiliationDetailScreen} from '../AffiliationDetailScreen';
import {BoxSetDetailScreen} from '../BoxSetDetailScreen';
import {MiniatureDetailScreen} from '../MiniatureDetailScreen';

const tacticCards = range(1, 26).map((number) => buildTacticCard({name: `Plan ${number}`}));
const tables = {
    affiliations: [buildAffiliation({leaderIds: ['stormcaller']})],
    characters: [buildCharacter()],
    cards: [buildStatCard(), ...tacticCards],
    miniatures: [buildMiniature(), buildMiniature({name: 'Promo'})],
    boxSets: [buildBoxSet({miniatureIds: ['miniature-stormcaller'], cardIds: tacticCards.map(({id}) => id)}), buildBoxSet({name: 'Dice Pack'})],
};

function getSection(title) {
    return within(screen.getByLabelText(title));
}

describe('BoxSetDetailScreen', () => {
    it('shows the rest of a long section on request', async () => {
        const {user} = await renderWithProviders(<BoxSetDetailScreen boxSetId="box-core-set" />, {tables});

        await user.press(screen.getByText('Show all 25'));

        expect(getSection('Tactics').getByText('Plan 25')).toBeOnTheScreen();
    });

    it('hides contents that are not owned with "Owned only"', async () => {
        const {user} = await renderWithProviders(<BoxSetDetailScreen boxSetId="box-core-set" />, {tables});

        await user.press(screen.getByRole('checkbox', {name: 'Owned only'}));

        expect(screen.queryByText('Plan 1')).toBeNull();
    });

    it('has an empty state for a box without contents', async () => {
        await renderWithProviders(<BoxSetDetailScreen boxSetId="box-dice-pack" />, {tables});

        expect(screen.getByText('No contents listed')).toBeOnTheScreen();
    });
});

describe('MiniatureDetailScreen', () => {
    it('opens the card of its character', async () => {
        const onOpenEntry = jest.fn();
        const {user} = await renderWithProviders(<MiniatureDetailScreen miniatureId="miniature-stormcaller" onOpenEntry={onOpenEntry} />, {tables});

        await user.press(getSection('Plays as').getByRole('button'));

        expect(onOpenEntry.mock.lastCall[0].cardId).toBe('stat-stormcaller');
    });

    it('says when no box set holds the miniature', async () => {
        await renderWithProviders(<MiniatureDetailScreen miniatureId="miniature-promo" />, {tables});

        expect(screen.getByText('This miniature isn’t part of any box set.')).toBeOnTheScreen();
    });
});

describe('AffiliationDetailScreen', () => {
    it('lists the leader', async () => {
        await renderWithProviders(<AffiliationDetailScreen affiliationId="skywatch" />, {tables});

        expect(getSection('Leader').getByText('Stormcaller')).toBeOnTheScreen();
    });

    it('hides a character that is not owned with "Owned only"', async () => {
        const {user} = await renderWithProviders(<AffiliationDetailScreen affiliationId="skywatch" />, {tables});

        await user.press(screen.getByRole('checkbox', {name: 'Owned only'}));

        expect(screen.queryByText('Stormcaller')).toBeNull();
    });
});

describe('an item that is not in the catalog', () => {
    it.each([
        ['Box set not found', <BoxSetDetailScreen boxSetId="unknown" />],
        ['Miniature not found', <MiniatureDetailScreen miniatureId="unknown" />],
        ['Affiliation not found', <AffiliationDetailScreen affiliationId="unknown" />],
    ])('shows "%s"', async (expectedTitle, element) => {
        await renderWithProviders(element, {tables});

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });
});

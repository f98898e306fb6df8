import {screen, within} from '@testing-library/react-native';
import {
    buildAffiliation,
    buildBoxSet,
    buildCharacter,
    buildCrisisCard,
    buildRosterFormat,
    buildSide,
    buildStatCard,
    buildTacticCard,
} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {CardDetailScreen} from '../CardDetailScreen';

const statCard = buildStatCard({imagePath: 'stormcaller.jpg'});
const secondForm = buildStatCard({id: 'stat-thunderhead', name: 'Thunderhead', characterId: 'stormcaller', sides: [buildSide({stamina: 9})]});
const tacticCard = buildTacticCard({text: 'Stormcaller may play this card.', restrictionAffiliationIds: ['skywatch']});
const crisisCard = buildCrisisCard({stats: {setup: 'Place four Relays.', scoring: 'Score each Relay.'}});

const defaultTables = {
    affiliations: [buildAffiliation({leaderIds: ['stormcaller']})],
    characters: [buildCharacter({cardIds: [statCard.id, secondForm.id]})],
    cards: [statCard, secondForm, tacticCard, crisisCard],
    boxSets: [buildBoxSet({cardIds: [statCard.id]})],
    rosterFormats: [buildRosterFormat({bannedCardIds: [tacticCard.id]})],
};

function renderCardDetail(card, {tables = defaultTables, ...props} = {}) {
    return renderWithProviders(<CardDetailScreen cardId={card.id} {...props} />, {tables});
}

describe('CardDetailScreen', () => {
    it('shows only the parts that a crisis has', async () => {
        await renderCardDetail(crisisCard);

        expect(screen.getAllByRole('heading').map(({props}) => props.children)).toEqual([crisisCard.name, 'Setup', 'Scoring']);
    });

    it('names the affiliation that a tactic requires', async () => {
        await renderCardDetail(tacticCard);

        expect(screen.getByText('Requires Skywatch')).toBeOnTheScreen();
    });

    it('names the format that bans a card', async () => {
        await renderCardDetail(tacticCard);

        expect(screen.getByText('Banned in the Event format')).toBeOnTheScreen();
    });

    it('switches to another form', async () => {
        const {user} = await renderCardDetail(statCard);

        await user.press(screen.getByRole('tab', {name: 'Thunderhead'}));

        expect(screen.getByLabelText('Stamina 9')).toBeOnTheScreen();
    });

    it('opens an affiliation', async () => {
        const onOpenAffiliation = jest.fn();
        const {user} = await renderCardDetail(statCard, {onOpenAffiliation});

        await user.press(screen.getByRole('button', {name: 'Leads Skywatch'}));

        expect(onOpenAffiliation).toHaveBeenCalledWith('skywatch');
    });

    it.each([
        ['Comes in', statCard, 'box-core-set'],
        ['Tactics that name Stormcaller', statCard, tacticCard.id],
        ['Characters it names', tacticCard, 'stormcaller'],
    ])('opens a row of "%s"', async (sectionTitle, card, expectedId) => {
        const onOpenEntry = jest.fn();
        const {user} = await renderCardDetail(card, {onOpenEntry});

        await user.press(within(screen.getByLabelText(sectionTitle)).getByRole('button'));

        expect(onOpenEntry.mock.lastCall[0].id).toBe(expectedId);
    });

    it('opens the image full screen', async () => {
        const {user} = await renderCardDetail(statCard);

        await user.press(screen.getByRole('button', {name: 'View full image'}));

        expect(screen.getByRole('img', {name: 'Image of Stormcaller'})).toBeOnTheScreen();
    });

    it('offers no full image for a card without one', async () => {
        await renderCardDetail(tacticCard);

        expect(screen.queryByLabelText('View full image')).toBeNull();
    });

    it('pages to the next card of the list, past repeated and unknown ids', async () => {
        const {user} = await renderCardDetail(tacticCard, {cardIds: [tacticCard.id, tacticCard.id, 'unknown', crisisCard.id]});

        await user.press(screen.getByLabelText(/^Next card/));

        expect(screen.getByRole('heading', {name: crisisCard.name})).toBeOnTheScreen();
    });

    it('shows a retired card without its actions', async () => {
        await renderCardDetail(tacticCard, {tables: {deletedRows: [{table: 'cards', id: tacticCard.id, row: tacticCard}]}});

        expect(screen.getByText('Card retired')).toBeOnTheScreen();
        expect(screen.queryByText('Add to roster')).toBeNull();
    });

    it.each([statCard, tacticCard, crisisCard])('explains the malformed stats of a $kind card', async (card) => {
        await renderCardDetail(card, {tables: {cards: [{...card, stats: {sides: 3}}]}});

        expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
    });

    it('explains the malformed stats of a retired card', async () => {
        await renderCardDetail(statCard, {tables: {deletedRows: [{table: 'cards', id: statCard.id, row: {...statCard, stats: {}}}]}});

        expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
    });

    it('says when the card is not in the catalog', async () => {
        await renderCardDetail({id: 'unknown'});

        expect(screen.getByText('Card not found')).toBeOnTheScreen();
    });
});

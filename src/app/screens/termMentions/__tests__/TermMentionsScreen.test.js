import {screen} from '@testing-library/react-native';
import {buildAbility, buildCharacter, buildGlossaryTerm, buildStatCard} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {TermMentionsScreen} from '../TermMentionsScreen';

const secondForm = buildStatCard({
    id: 'stat-thunderhead',
    name: 'Thunderhead',
    characterId: 'stormcaller',
    abilities: [buildAbility({name: 'Arc Lash', text: 'It gains Shock.'})],
});
const tables = {
    characters: [buildCharacter({cardIds: ['stat-stormcaller', secondForm.id]})],
    cards: [buildStatCard(), secondForm],
    glossaryTerms: [buildGlossaryTerm({term: 'Shock'}), buildGlossaryTerm({term: 'Round'})],
};

describe('TermMentionsScreen', () => {
    it('names the ability that mentions the term', async () => {
        await renderWithProviders(<TermMentionsScreen termId="term-shock" />, {tables});

        expect(screen.getByText('Character · Arc Lash')).toBeOnTheScreen();
    });

    it('opens the form that mentions the term', async () => {
        const onOpenEntry = jest.fn();
        const {user} = await renderWithProviders(<TermMentionsScreen termId="term-shock" onOpenEntry={onOpenEntry} />, {tables});

        await user.press(screen.getByText('Thunderhead'));

        expect(onOpenEntry.mock.lastCall[0].cardId).toBe(secondForm.id);
    });

    it('has an empty state for a term that no card mentions', async () => {
        await renderWithProviders(<TermMentionsScreen termId="term-round" />, {tables});

        expect(screen.getByText('No cards mention this term')).toBeOnTheScreen();
    });
});

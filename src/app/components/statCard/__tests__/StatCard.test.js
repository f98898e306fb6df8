import {screen} from '@testing-library/react-native';
import {FONTS} from 'app/theme/tokens';
import {buildAbility, buildGlossaryTerm, buildSide} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {GlossaryContext} from '../../glossary/GlossaryContext';
import {StatCard} from '../StatCard';

const identicalSides = [buildSide(), buildSide({side: 'injured'})];

async function renderStatCard({sides = identicalSides, abilities = []} = {}) {
    const openGlossaryTerm = jest.fn();
    const {user} = await renderWithProviders(
        <GlossaryContext value={openGlossaryTerm}>
            <StatCard stats={{sides, abilities}} />
        </GlossaryContext>,
        {tables: {glossaryTerms: [buildGlossaryTerm({term: 'Immunity'})]}},
    );

    return {user, openGlossaryTerm};
}

async function renderInjuredSide(stats) {
    const {user} = await renderStatCard(stats);
    await user.press(screen.getByRole('tab', {name: 'Injured'}));
}

describe('StatCard', () => {
    it.each([
        [{type: 'attack', damageType: 'energy', range: 'B3', strength: 5, cost: 0}, 'Energy attack, Beam 3, 5 dice, costs 0 power'],
        [{type: 'attack', range: 'A*', strength: 0}, 'Range A*, 0 dice'],
        [{type: 'reactive', cost: 'X'}, 'Reactive, costs X power'],
        [{type: 'innate', cost: null, range: null, strength: null}, 'Innate'],
    ])('describes the ability %j', async (fields, expectedLabel) => {
        await renderStatCard({abilities: [buildAbility(fields)]});

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    it('has no side toggle on a one-sided card', async () => {
        await renderStatCard({sides: [buildSide()]});

        expect(screen.queryByRole('tab')).toBeNull();
    });

    it('names an injured-only ability on the healthy side without showing it', async () => {
        await renderStatCard({abilities: [buildAbility({name: 'Last Stand', side: 'injured'})]});

        expect(screen.getByText(/Last Stand/)).toHaveTextContent('The Injured side adds Last Stand');
    });

    it('opens the glossary term of a keyword with a parameter', async () => {
        const {user, openGlossaryTerm} = await renderStatCard({sides: [buildSide({keywords: ['Immunity [Stun]']})]});

        await user.press(screen.getByRole('button', {name: 'Immunity [Stun]'}));

        expect(openGlossaryTerm).toHaveBeenCalledWith('term-immunity');
    });

    it('does not make a button of a keyword that the glossary lacks', async () => {
        await renderStatCard({sides: [buildSide({keywords: ['Flight']})]});

        expect(screen.getByText('Flight')).toBeOnTheScreen();
        expect(screen.queryByRole('button')).toBeNull();
    });
});

describe('the injured side of a StatCard', () => {
    it('marks a changed stat with its healthy value', async () => {
        await renderInjuredSide({sides: [buildSide(), buildSide({side: 'injured', speed: 'short'})]});

        expect(screen.getByRole('img', {name: 'Speed Short (was Medium)'})).toBeOnTheScreen();
    });

    it('marks an ability that only it has', async () => {
        await renderInjuredSide({abilities: [buildAbility({side: 'injured'})]});

        expect(screen.getByText('Injured only')).toBeOnTheScreen();
    });

    it('highlights the changed words of an ability', async () => {
        await renderInjuredSide({
            abilities: [buildAbility({side: 'healthy', text: 'Move one ally.'}), buildAbility({side: 'injured', text: 'Move each ally.'})],
        });

        expect(screen.getByText('each')).toHaveStyle({fontFamily: FONTS.semiBold});
    });

    it('summarizes the abilities gained, lost and changed', async () => {
        const healthyAbilities = ['Gust', 'Tailwind'].map((name) => buildAbility({name, side: 'healthy'}));
        const injuredAbilities = ['Gust', 'Last Stand'].map((name) => buildAbility({name, side: 'injured'}));

        await renderInjuredSide({abilities: [...healthyAbilities, ...injuredAbilities]});

        expect(screen.getByText('Gains Last Stand\nLoses Tailwind\nChanges Gust')).toBeOnTheScreen();
    });

    it('says when nothing differs', async () => {
        await renderInjuredSide();

        expect(screen.getByText('Same as the Healthy side')).toBeOnTheScreen();
    });
});

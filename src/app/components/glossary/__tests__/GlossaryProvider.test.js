import {screen} from '@testing-library/react-native';
import {buildGlossaryTerm, buildRulesDoc, buildTacticCard} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {CardText} from '../../cardText/CardText';
import {GlossaryProvider} from '../GlossaryProvider';

const tables = {
    glossaryTerms: [
        buildGlossaryTerm({term: 'Shock', aliases: ['Shocked'], body: 'Shock is a Condition.', rulesLink: 'conditions#shock'}),
        buildGlossaryTerm({term: 'Condition', body: 'A lasting effect.', rulesLink: 'deleted-chapter'}),
    ],
    rulesDocs: [buildRulesDoc({title: 'Conditions', bodyMarkdown: '## Shock\n\nRoll one fewer die.'})],
    cards: ['Air Cover', 'Blackout', 'Downlink'].map((name) => buildTacticCard({name, text: 'It gains Shock.'})),
};

async function openShockDefinition() {
    const callbacks = {onOpenRule: jest.fn(), onOpenMentions: jest.fn()};
    const {user} = await renderWithProviders(
        <GlossaryProvider {...callbacks}>
            <CardText text="The target is Shocked." />
        </GlossaryProvider>,
        {tables},
    );
    await user.press(screen.getByRole('link', {name: 'Shocked'}));

    return {user, ...callbacks};
}

describe('glossary sheet', () => {
    it('shows the definition of a pressed term', async () => {
        await openShockDefinition();

        expect(screen.getByText('Shock is a Condition.')).toBeOnTheScreen();
    });

    it('does not link a term inside its own definition', async () => {
        await openShockDefinition();

        expect(screen.queryByRole('link', {name: 'Shock'})).toBeNull();
    });

    it('opens a nested term in the same sheet', async () => {
        const {user} = await openShockDefinition();

        await user.press(screen.getByRole('link', {name: 'Condition'}));

        expect(screen.getByRole('heading')).toHaveTextContent('Condition');
    });

    it('returns from a nested term with Back', async () => {
        const {user} = await openShockDefinition();
        await user.press(screen.getByRole('link', {name: 'Condition'}));

        await user.press(screen.getByRole('button', {name: 'Back'}));

        expect(screen.getByRole('heading')).toHaveTextContent('Shock');
    });

    it('opens the rule of the term', async () => {
        const {user, onOpenRule} = await openShockDefinition();

        await user.press(screen.getByText('Conditions › Shock'));

        expect(onOpenRule).toHaveBeenCalledWith({documentId: 'conditions', headingSlug: 'shock'});
    });

    it('previews the cards that mention the term', async () => {
        await openShockDefinition();

        expect(screen.getByText('Air Cover · Blackout · 1 more')).toBeOnTheScreen();
    });

    it('opens the cards that mention the term', async () => {
        const {user, onOpenMentions} = await openShockDefinition();

        await user.press(screen.getByText('3 cards mention Shock'));

        expect(onOpenMentions).toHaveBeenCalledWith('term-shock');
    });

    it.each(['Read the rule', '3 cards mention Shock'])('closes after "%s"', async (linkTitle) => {
        const {user} = await openShockDefinition();

        await user.press(screen.getByText(linkTitle));

        expect(screen.queryByText('Shock is a Condition.')).toBeNull();
    });

    it.each([
        ['a deleted rule', /Read the rule/],
        ['an empty list of cards', /mention/],
    ])('omits the link to %s', async (_target, titlePattern) => {
        const {user} = await openShockDefinition();

        await user.press(screen.getByRole('link', {name: 'Condition'}));

        expect(screen.queryByText(titlePattern)).toBeNull();
    });
});

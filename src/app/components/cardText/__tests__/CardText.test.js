import {screen} from '@testing-library/react-native';
import {SYMBOL_NAMES} from 'server/domain/symbols';
import {buildErrata, buildGlossaryTerm} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {CardText} from '../CardText';
import {ErrataText} from '../ErrataText';

const tables = {glossaryTerms: [buildGlossaryTerm({term: 'Shock'})]};

describe('CardText', () => {
    it('draws every symbol that a catalog may use', async () => {
        await renderWithProviders(<CardText text={SYMBOL_NAMES.map((name) => `{${name}}`).join('')} />);

        expect(SYMBOL_NAMES.filter((name) => screen.queryByLabelText(name) === null)).toEqual([]);
    });

    it.each(['focus', 'constructor'])('shows the unknown symbol {%s} as its word', async (name) => {
        await renderWithProviders(<CardText text={`Gain {${name}}.`} />);

        expect(screen.getByText(`Gain ${name}.`)).toBeOnTheScreen();
    });

    it('reads symbols as words', async () => {
        await renderWithProviders(<CardText text="{wild}{hit} **Jolt**: gain 1 {power}." />);

        expect(screen.getByLabelText('wild hit Jolt: gain 1 power.')).toBeOnTheScreen();
    });

    it('underlines a glossary term once across its paragraphs', async () => {
        await renderWithProviders(<CardText text={'It gains Shock.\nRemove Shock.'} />, {tables});

        expect(screen.getByRole('link', {name: 'Shock'})).toHaveStyle({textDecorationLine: 'underline'});
    });
});

describe('ErrataText', () => {
    const errata = buildErrata({previousText: 'Spend 1 {power}.', text: 'Spend 2 {power}.'});

    it('strikes removed words through', async () => {
        await renderWithProviders(<ErrataText errata={errata} />);

        expect(screen.getByText('1')).toHaveStyle({textDecorationLine: 'line-through'});
    });

    it('reads out what was removed and added', async () => {
        await renderWithProviders(<ErrataText errata={errata} />);

        expect(screen.getByLabelText('Spend (removed: 1) (added: 2) power.')).toBeOnTheScreen();
    });
});

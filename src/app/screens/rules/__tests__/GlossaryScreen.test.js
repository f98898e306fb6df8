import {screen} from '@testing-library/react-native';
import {buildGlossaryTerm} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {GlossaryScreen} from '../glossary/GlossaryScreen';

const GLOSSARY_TERMS = [buildGlossaryTerm({term: 'Shock', body: 'One fewer die.'}), buildGlossaryTerm({term: 'Burn', body: 'Suffer damage.'})];

function renderScreen(glossaryTerms) {
    return renderWithProviders(<GlossaryScreen />, {tables: {glossaryTerms}});
}

it('lists terms from A to Z under their initials', async () => {
    await renderScreen(GLOSSARY_TERMS);

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Glossary', 'B', 'S']);
});

it('finds a term by its definition', async () => {
    const {user} = await renderScreen(GLOSSARY_TERMS);

    await user.type(screen.getByPlaceholderText('Search the glossary'), 'fewer');

    expect(screen.getByText('Shock')).toBeOnTheScreen();
    expect(screen.queryByText('Burn')).toBeNull();
});

it('shows the start of the definition of a term found by its name', async () => {
    const {user} = await renderScreen([buildGlossaryTerm({term: 'Shock', body: 'Roll one fewer die on every attack until you remove Shock.'})]);

    await user.type(screen.getByPlaceholderText('Search the glossary'), 'shock');

    expect(screen.getByText(/^Roll one fewer die/)).toBeOnTheScreen();
});

it('explains an empty glossary', async () => {
    await renderScreen([]);

    expect(screen.getByText('No glossary terms yet')).toBeOnTheScreen();
});

import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {BackHandler, Platform} from 'react-native';
import {GlossaryProvider} from 'app/components/glossary/GlossaryProvider';
import {saveReadingPosition} from 'app/store/readingSlice';
import {buildGlossaryTerm, buildRulesDoc} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {RulesScreen} from '../home/RulesScreen';

const TABLES = {
    glossaryTerms: [buildGlossaryTerm({term: 'Shock', body: 'One fewer attack die.'})],
    rulesDocs: [
        buildRulesDoc({title: 'Attacks', order: 2, bodyMarkdown: '## Targets\n\n### Range\n\n## Cover\n\nA kiosk blocks a shot.'}),
        buildRulesDoc({title: 'Movement', order: 1}),
        buildRulesDoc({title: 'Symbols', kind: 'cheatsheet'}),
    ],
};

async function renderScreen(tables = TABLES) {
    const callbacks = {onOpenRule: jest.fn(), onOpenGlossary: jest.fn()};
    const element = (
        <GlossaryProvider>
            <RulesScreen scrollRef={createRef()} {...callbacks} />
        </GlossaryProvider>
    );
    return {...(await renderWithProviders(element, {tables})), ...callbacks};
}

const getButton = (name) => screen.getByRole('button', {name});
const getSearchField = () => screen.getByPlaceholderText(/^Search rules/);

it('lists a chapter with its number and main headings', async () => {
    await renderScreen();

    expect(getButton(/Attacks/)).toHaveTextContent('2AttacksTargets, Cover');
});

it('opens a cheatsheet from its tile', async () => {
    const {user, onOpenRule} = await renderScreen();

    await user.press(getButton(/Symbols/));

    expect(onOpenRule).toHaveBeenCalledWith({documentId: 'symbols'});
});

it('names the section to continue from', async () => {
    const {store} = await renderScreen();

    await act(() => store.dispatch(saveReadingPosition({documentId: 'attacks', isChapter: true, position: {headingSlug: 'cover', progress: 0.5}})));

    expect(getButton('Continue reading Attacks › Cover, 50% read')).toBeOnTheScreen();
});

it('opens a search result at its match', async () => {
    const {user, onOpenRule} = await renderScreen();
    await user.type(getSearchField(), 'kiosk');

    await user.press(getButton(/Attacks › Cover/));

    expect(onOpenRule).toHaveBeenCalledWith({documentId: 'attacks', headingSlug: 'cover', queryText: 'kiosk'});
});

it('opens the definition of a term that a search finds', async () => {
    const {user} = await renderScreen();
    await user.type(getSearchField(), 'shock');

    await user.press(getButton(/Shock/));

    expect(screen.getByRole('heading', {name: 'Shock'})).toBeOnTheScreen();
});

describe('on Android', () => {
    afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    it('clears the search with the back button', async () => {
        const {user} = await renderScreen();
        jest.replaceProperty(Platform, 'OS', 'android');
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await user.type(getSearchField(), 'kiosk');
        const [, handleBackPress] = addListener.mock.lastCall;

        await act(async () => handleBackPress());

        expect(getSearchField()).toHaveDisplayValue('');
    });
});

it('offers the glossary when the catalog has terms but no rules', async () => {
    const {user, onOpenGlossary} = await renderScreen({...TABLES, rulesDocs: []});

    await user.press(getButton('Open the glossary'));

    expect(onOpenGlossary).toHaveBeenCalled();
});

it('reports a failed check for rules', async () => {
    const {user, services} = await renderScreen({});
    jest.spyOn(services.api, 'request').mockRejectedValue(new Error('connection refused'));

    await user.press(getButton('Check for updates'));

    expect(screen.getByText('Couldn’t check. Try again when you’re online.')).toBeOnTheScreen();
});

import {act, screen} from '@testing-library/react-native';
import {GlossaryProvider} from 'app/components/glossary/GlossaryProvider';
import {ScreenFocusContext} from 'app/providers/ScreenFocusContext';
import {buildGlossaryTerm, buildRulesDoc, buildTacticCard} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {RulesReaderScreen} from '../reader/RulesReaderScreen';

/** Opens `bodyMarkdown` as the document "Attacks", beside a chapter "Movement", a card "Air Cover" and a term "Shock". */
export async function renderReader(bodyMarkdown, {kind = 'rules', ...props} = {}) {
    const callbacks = {onBack: jest.fn(), onOpenCard: jest.fn(), onOpenRule: jest.fn(), onOpenAdjacentRule: jest.fn()};
    const tables = {
        cards: [buildTacticCard({name: 'Air Cover'})],
        glossaryTerms: [buildGlossaryTerm({term: 'Shock', body: 'One fewer attack die.'})],
        rulesDocs: [buildRulesDoc({title: 'Attacks', kind, order: 1, bodyMarkdown}), buildRulesDoc({title: 'Movement', order: 2, bodyMarkdown: '## Climb'})],
    };
    const createReader = (isFocused) => (
        <ScreenFocusContext value={isFocused}>
            <GlossaryProvider>
                <RulesReaderScreen documentId="attacks" {...callbacks} {...props} />
            </GlossaryProvider>
        </ScreenFocusContext>
    );
    const rendered = await renderWithProviders(createReader(true), {tables});
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return {...rendered, ...callbacks, blurScreen: () => screen.rerenderAsync(createReader(false))};
}

import {buildGlossaryTerm, buildTacticCard} from 'test/builders/catalog';
import {createTestStore} from 'test/createTestStore';
import {selectEntriesMentioningTerm} from '../cardSelectors';

describe('selectEntriesMentioningTerm', () => {
    it('sorts the cards by name', async () => {
        const powerTerm = buildGlossaryTerm({term: 'Power'});
        const cards = ['Zero Hour', 'Élan Vital', 'Air Cover'].map((name) => buildTacticCard({name, text: 'Power'}));
        const {store} = await createTestStore({tables: {cards, glossaryTerms: [powerTerm]}});

        const entries = selectEntriesMentioningTerm(store.getState(), powerTerm.id);

        expect(entries.map(({name}) => name)).toEqual(['Air Cover', 'Élan Vital', 'Zero Hour']);
    });
});

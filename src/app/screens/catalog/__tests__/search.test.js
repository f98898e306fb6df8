import {screen} from '@testing-library/react-native';
import {COLORS} from 'app/theme/tokens';
import {buildBrowseTables} from 'test/builders/browse';
import {buildCharacter, buildErrata, buildGlossaryTerm, buildRulesDoc, buildStatCard} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {expectRows, renderCatalogScreen} from 'test/renderCatalogScreen';

const expectResults = (expectedTexts) => expectRows('search-result', expectedTexts);

/** Pastes the query, so that no earlier keystroke leaves recycled rows out of order. */
async function renderResults(queryText, storeOptions) {
    const context = await renderCatalogScreen(storeOptions);
    await context.user.paste(screen.getByRole('searchbox'), queryText);
    return context;
}

describe('Catalog search', () => {
    it('lists name matches, then card text, then miniatures', async () => {
        await renderResults('storm');

        expectResults(['Character · Leads Skywatch', 'Ion Storm', 'Weather the Storm', 'Old Fang', 'Miniature · Skywatch']);
    });

    it('highlights the match in the original spelling', async () => {
        await renderResults('ela');

        expect(screen.getByText('Éla')).toHaveStyle({backgroundColor: COLORS.light.highlight});
    });

    it('names the matching ability in the snippet', async () => {
        await renderResults('token');

        expectResults(['Howl: Remove a storm token within range 2.']);
    });

    it('shows the matching alter ego', async () => {
        await renderResults('marrow');

        expectResults(['Character · Ida Marrow']);
    });

    it('lists the characters of a typed threat by name', async () => {
        await renderResults('threat 3');

        expectResults(['Kestrel', 'Old Fang']);
    });

    it('highlights the matching affiliation', async () => {
        await renderResults('skyw 3');

        expect(screen.getByText('Skyw')).toHaveStyle({backgroundColor: COLORS.light.highlight});
    });

    it('narrows the results to one kind', async () => {
        const {pressControl} = await renderResults('storm');

        await pressControl('radio', 'Tactics 1');

        expectResults(['Weather the Storm']);
    });

    it('shows every kind when the selected one has no result', async () => {
        const {pressControl, typeQuery} = await renderResults('storm');
        await pressControl('radio', 'Tactics 1');

        await typeQuery('caller');

        expect(screen.getByRole('radio', {name: 'All 2'})).toBeChecked();
    });

    it('finds a glossary term by its definition', async () => {
        await renderResults('fewer', {tables: {glossaryTerms: [buildGlossaryTerm({term: 'Shock', body: 'Roll one fewer die.'})]}});

        expect(screen.getByRole('button', {name: /Shock/})).toBeOnTheScreen();
    });

    it('marks a custom card', async () => {
        await renderResults('jackal', {account: {customCards: [buildCustomCard({name: 'Tin Jackal'})]}});

        expectResults(['Custom']);
    });

    it('quotes a query that matches nothing', async () => {
        await renderResults('(');

        expect(screen.getByText('No matches for “(”')).toBeOnTheScreen();
    });

    it('returns to the segment on Cancel', async () => {
        const {pressControl} = await renderResults('storm');

        await pressControl('button', 'Cancel');

        expect(screen.getByText('4 characters')).toBeOnTheScreen();
    });
});

describe('many matches in the rules', () => {
    const rulesDocs = [1, 2, 3, 4, 5, 6].map((order) => buildRulesDoc({title: `Token ${order}`, order, bodyMarkdown: 'Place it.'}));
    const getRulesRows = () => screen.getAllByRole('button', {name: /^Token \d/});

    it('lists the first few above the card text', async () => {
        await renderResults('token', {tables: buildBrowseTables({rulesDocs})});

        expect(getRulesRows()).toHaveLength(4);
    });

    it('lists the others on request', async () => {
        const {pressControl} = await renderResults('token', {tables: buildBrowseTables({rulesDocs})});

        await pressControl('button', 'Show 2 more');

        expect(getRulesRows()).toHaveLength(6);
    });
});

describe('opening a search result', () => {
    it('opens the form of a character that matches', async () => {
        const tables = {
            characters: [buildCharacter({name: 'Linden', cardIds: ['stat-linden', 'stat-great-oak']})],
            cards: [buildStatCard({name: 'Linden'}), buildStatCard({name: 'Great Oak'})],
        };
        const {pressControl, onOpenEntry} = await renderResults('oak', {tables});

        await pressControl('button', /Linden/);

        expect(onOpenEntry.mock.lastCall).toMatchObject([{cardId: 'stat-great-oak'}, [{cardId: 'stat-great-oak'}]]);
    });

    it('opens the errata of a card', async () => {
        const {pressControl, onOpenErrata} = await renderResults('raised', {tables: buildBrowseTables({errata: [buildErrata({cardId: 'stat-kestrel'})]})});

        await pressControl('button', /Kestrel/);

        expect(onOpenErrata).toHaveBeenCalledWith('stat-kestrel');
    });

    it('opens an affiliation', async () => {
        const {pressControl, onOpenAffiliation} = await renderResults('wildkin');

        await pressControl('button', /Affiliation · 2 characters/);

        expect(onOpenAffiliation).toHaveBeenCalledWith('wildkin');
    });

    it('opens the rules at the match', async () => {
        const rulesDocs = [buildRulesDoc({title: 'Terrain', bodyMarkdown: '## Hazards\n\nSmoke blocks sight.'})];
        const {pressControl, onOpenRule} = await renderResults('smoke', {tables: {rulesDocs}});

        await pressControl('button', /Terrain › Hazards/);

        expect(onOpenRule).toHaveBeenCalledWith({documentId: 'terrain', headingSlug: 'hazards', queryText: 'smoke'});
    });
});

describe('search filters', () => {
    it('applies the filters of the segment', async () => {
        const {selectFilters, typeQuery} = await renderCatalogScreen();
        await selectFilters('Threat 3');

        await typeQuery('storm');

        expectResults(['Old Fang']);
    });

    it('ignores the filters that the segment does not show', async () => {
        const {pressControl, selectFilters, typeQuery} = await renderCatalogScreen();
        await selectFilters('Threat 3');
        await pressControl('tab', 'Tactics');

        await typeQuery('storm');

        expect(screen.getByRole('radio', {name: 'All 5'})).toBeOnTheScreen();
    });

    it('names the filter that hides every match', async () => {
        const {selectFilters} = await renderResults('storm');

        await selectFilters('Threat 2');

        expect(screen.getByText('5 matches without “Threat 2”')).toBeOnTheScreen();
    });

    it('reveals the matches that a filter hides', async () => {
        const {pressControl, selectFilters} = await renderResults('storm');
        await selectFilters('Threat 3');

        await pressControl('button', /4 more without “Threat 3”/);

        expect(screen.getByRole('radio', {name: 'All 5'})).toBeOnTheScreen();
    });
});

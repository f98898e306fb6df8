import {filterByQuery} from 'core/search/searchItems';
import {buildGlossaryTerm, buildRulesDoc} from 'test/builders/catalog';
import {createRulesSearchIndex} from '../createRulesSearchIndex';

const searchIndex = createRulesSearchIndex(
    [
        buildRulesDoc({title: 'Quick steps', kind: 'cheatsheet', bodyMarkdown: '1. Apply cover.'}),
        buildRulesDoc({title: 'Attacks', bodyMarkdown: '## Targets\n\nCheck for cover.\n\n## Cover\n\nA **kiosk** blocks a shot.'}),
    ],
    [buildGlossaryTerm({term: 'Cover', aliases: ['Shelter']})],
);

function searchKeys(queryText) {
    return filterByQuery(searchIndex, queryText).map((item) => item.key);
}

it('ranks a heading, then its term, then mentions in chapters and cheatsheets', () => {
    expect(searchKeys('cover')).toEqual(['section:attacks#cover', 'term:term-cover', 'section:attacks#targets', 'section:quick-steps#']);
});

it('finds a document by its title', () => {
    expect(searchKeys('attacks')).toEqual(['section:attacks#']);
});

it('finds a term by an alias', () => {
    expect(searchKeys('shelter')).toEqual(['term:term-cover']);
});

it('gives a section its location and plain text', () => {
    expect(filterByQuery(searchIndex, 'kiosk')).toMatchObject([{documentTitle: 'Attacks', headingText: 'Cover', text: 'A kiosk blocks a shot.'}]);
});

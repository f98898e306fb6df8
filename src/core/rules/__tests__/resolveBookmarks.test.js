import {buildRulesDoc} from 'test/builders/catalog';
import {resolveBookmarks} from '../resolveBookmarks';
import {createRulebook} from '../rulebook';

const rulebook = createRulebook([
    buildRulesDoc({title: 'Movement', order: 1, bodyMarkdown: '## Climb'}),
    buildRulesDoc({title: 'Attacks', order: 2, bodyMarkdown: '## Targets\n\n## Cover'}),
]);

it('lists bookmarks in rulebook order', () => {
    const bookmarks = [
        {documentId: 'attacks', headingSlug: 'cover'},
        {documentId: 'attacks', headingSlug: 'targets'},
        {documentId: 'movement', headingSlug: 'climb'},
    ];

    expect(resolveBookmarks(bookmarks, rulebook).map(({location}) => location.headingText)).toEqual(['Climb', 'Targets', 'Cover']);
});

it('opens the chapter of a removed heading', () => {
    expect(resolveBookmarks([{documentId: 'attacks', headingSlug: 'removed'}], rulebook)).toMatchObject([
        {isHeadingRemoved: true, location: {documentId: 'attacks', headingSlug: null}},
    ]);
});

it('leaves out a bookmark in a removed document', () => {
    expect(resolveBookmarks([{documentId: 'removed', headingSlug: null}], rulebook)).toEqual([]);
});

import {buildParsedDocument} from 'test/builders/rules';
import {getMainHeadingTexts, getSectionBodyText} from '../sections';

it('puts the text before the first heading in section 0', () => {
    const {sections} = buildParsedDocument('Intro.\n\n## Cover\n\nBody.');

    expect(sections.map((section) => [section.headingText, getSectionBodyText(section)])).toEqual([
        [null, 'Intro.'],
        ['Cover', 'Body.'],
    ]);
});

it('gives repeated headings different slugs', () => {
    const {sections} = buildParsedDocument('## Range\n\n## Range');

    expect(sections.map((section) => section.headingSlug)).toEqual([null, 'range', 'range-2']);
});

it('numbers main headings only', () => {
    const {sections} = buildParsedDocument('## Targets\n\n### Range\n\n## Cover');

    expect(sections.map((section) => section.number)).toEqual([null, 1, null, 2]);
});

it.each([
    ['below a title', '# Attacks\n\n## Targets\n\n## Cover'],
    ['at the first level', '# Targets\n\n## Range\n\n# Cover'],
    ['at the third level', '### Targets\n\n### Cover'],
])('finds main headings %s', (_layout, bodyMarkdown) => {
    expect(getMainHeadingTexts(buildParsedDocument(bodyMarkdown))).toEqual(['Targets', 'Cover']);
});

it('writes a heading with formats and symbols as plain text', () => {
    expect(buildParsedDocument('## *Spending* {power}').sections[1]).toMatchObject({headingText: 'Spending power', headingSlug: 'spending-power'});
});

it('separates the cells and rows of a table in the body text', () => {
    const {sections} = buildParsedDocument('| Face | Count |\n|---|---|\n| {hit} | 2 |');

    expect(getSectionBodyText(sections[0])).toBe('Face · Count; hit · 2');
});

import {createGlossaryIndex} from 'core/cardText/glossaryLinks';
import {buildGlossaryTerm} from 'test/builders/catalog';
import {buildParsedDocument} from 'test/builders/rules';
import {createTermLinker} from '../createTermLinker';

function findLinkedTexts(bodyMarkdown) {
    const linkSection = createTermLinker(createGlossaryIndex([buildGlossaryTerm({term: 'Shock', aliases: ['Shocked']})]));
    const tokens = buildParsedDocument(bodyMarkdown, {kind: 'cheatsheet'}).sections.flatMap((section) => [...linkSection(section).values()].flat());
    return tokens.filter((token) => token.type === 'term').map((token) => token.text);
}

it('links a term once in a section', () => {
    expect(findLinkedTexts('A shocked target.\n\n- Remove Shock.')).toEqual(['shocked']);
});

it('links a term again in the next section', () => {
    expect(findLinkedTexts('Shock.\n\n## Removal\n\nEnd the shock.')).toEqual(['Shock', 'shock']);
});

it.each([
    ['a heading', '## Shock'],
    ['a table header', '| Shock |\n|---|'],
    ['a link', '[Shock](conditions)'],
    ['the title of a step', '1. **Shock** Lose a die.'],
])('skips %s and links the next mention', (_node, bodyMarkdown) => {
    expect(findLinkedTexts(`${bodyMarkdown}\n\nIt is shocked.`)).toEqual(['shocked']);
});

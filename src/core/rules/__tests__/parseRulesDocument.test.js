import fc from 'fast-check';
import {buildRulesDoc} from 'test/builders/catalog';
import {buildParsedDocument} from 'test/builders/rules';
import {parseRulesDocument} from '../parseRulesDocument';

function parseFirstNode(bodyMarkdown, overrides) {
    return buildParsedDocument(bodyMarkdown, overrides).blocks[0].node;
}

function parseTexts(bodyMarkdown) {
    return buildParsedDocument(bodyMarkdown).blocks.flatMap((block) => block.textNodes.map((node) => node.text));
}

function parseTableRows(bodyMarkdown) {
    return parseFirstNode(bodyMarkdown).children.map((row) => row.children.map((cell) => cell.text));
}

function splitTitle({tokens}) {
    const joinTexts = (isTitle) => tokens.flatMap((token) => (token.isTitle === isTitle ? token.text : [])).join('');
    return [joinTexts(true).trim(), joinTexts(false)];
}

describe('Markdown', () => {
    it('parses a row once', () => {
        const rulesDocument = buildRulesDoc({bodyMarkdown: 'Roll dice.'});

        expect(parseRulesDocument(rulesDocument)).toBe(parseRulesDocument(rulesDocument));
    });

    it('has no blocks for an empty document', () => {
        expect(buildParsedDocument(' \n').blocks).toEqual([]);
    });

    it('combines nested formats in one token', () => {
        const {tokens} = parseFirstNode('[***Élan***](card:stat-elan)');

        expect(tokens).toEqual([{type: 'text', text: 'Élan', isBold: true, isItalic: true, href: 'card:stat-elan'}]);
    });

    it('splits symbols from the text around them', () => {
        const {tokens} = parseFirstNode('Spend 2{power} now');

        expect(tokens.map((token) => token.symbol ?? token.text)).toEqual(['Spend 2', 'power', ' now']);
    });

    it('joins the lines of a paragraph and keeps a hard break', () => {
        expect(parseTexts('one\ntwo\\\nthree')).toEqual(['one two\nthree']);
    });

    it('nests a list inside its item', () => {
        const [item] = parseFirstNode('- Move\n  1. Measure').children;

        expect(item.children.map((node) => node.type)).toEqual(['paragraph', 'ordered_list']);
    });

    it('numbers a list from its first number', () => {
        expect(parseFirstNode('3. Roll\n3. Modify').children.map((item) => item.number)).toEqual([3, 4]);
    });

    it('keeps the alignment of table columns', () => {
        const [, row] = parseFirstNode('| A | B | C |\n|---|:-:|--:|\n| 1 | 2 | 3 |').children;

        expect(row.children.map((cell) => cell.alignment)).toEqual(['left', 'center', 'right']);
    });

    it('measures the longest word and text of each column', () => {
        expect(parseFirstNode('| Face |\n|---|\n| One critical |').columns).toEqual([{maxWordLength: 8, maxTextLength: 12}]);
    });

    it('keeps an image path as it is written', () => {
        expect(parseFirstNode('![Range tools](rules/portée 1.jpg)')).toMatchObject({type: 'image', imagePath: 'rules/portée 1.jpg', text: 'Range tools'});
    });

    it.each(['https://example.com/a.png', '//example.com/a.png', 'data:image/png;base64,AAAA'])('keeps only the description of the image %s', (source) => {
        expect(parseFirstNode(`![Range tools](${source})`)).toMatchObject({type: 'paragraph', text: 'Range tools'});
    });
});

describe('titles', () => {
    it.each(['**Choose** An attack.', '**Choose:** An attack.', '**Choose**. An attack.', '**Choose** – An attack.'])('titles the step %s', (text) => {
        const [step] = parseFirstNode(`1. ${text}`, {kind: 'cheatsheet'}).children;

        expect(splitTitle(step.children[0])).toEqual(['Choose', 'An attack.']);
    });

    it.each(['> **Tip:** Spread out.', '> **Tip**: Spread out.', '> **Tip**\n>\n> Spread out.'])('labels the quote %j', (bodyMarkdown) => {
        expect(splitTitle(parseFirstNode(bodyMarkdown).children[0])[0]).toBe('Tip');
    });

    it('does not take the bold subject of a quoted sentence for a label', () => {
        expect(parseFirstNode('> **Élan** stands behind a kiosk.').hasLabel).toBe(false);
    });
});

describe('pasted text', () => {
    it.each([
        ['a byte order mark', '\ufeff## Cover', 'heading'],
        ['a heading without a space', '##Cover', 'heading'],
        ['a bullet character', '• Cover', 'bullet_list'],
        ['indentation', '      **Cover**', 'paragraph'],
    ])('reads past %s', (_cause, bodyMarkdown, expectedType) => {
        expect([parseFirstNode(bodyMarkdown).type, ...parseTexts(bodyMarkdown)]).toEqual([expectedType, 'Cover']);
    });

    it('parses Windows line endings like any other', () => {
        expect(buildParsedDocument('## Cover\r\n\r\n- One\r\n- Two\r\n')).toEqual(buildParsedDocument('## Cover\n\n- One\n- Two\n'));
    });

    it('accepts spaces in a link target', () => {
        expect(parseFirstNode('[sight](attacks#Line of Sight)').tokens[0].href).toBe('attacks#Line of Sight');
    });

    it.each(['Immunity <condition name> ignores it.', 'If size < 3 and threat > 2.'])('keeps the angle brackets of %j', (text) => {
        expect(parseTexts(text)).toEqual([text]);
    });
});

describe('HTML', () => {
    it.each([
        ['Roll <span style="color: red">two</span> dice', ['Roll two dice']],
        ['Roll <b>two dice', ['Roll two dice']],
        ['Roll</i> two <blink>dice</blink><o:p></o:p>', ['Roll two dice']],
        ['One<br>two', ['One\ntwo']],
        ['<div>One</div><div>two</div>', ['One', 'two']],
        ['<p>Hit &amp; run&nbsp;&#8211; 2</p>', ['Hit & run\u00a0– 2']],
        ['<details>\n<summary>Why</summary>\n\nBecause.\n\n</details>', ['Why', 'Because.']],
    ])('keeps the text of %j without tags', (bodyMarkdown, expectedTexts) => {
        expect(parseTexts(bodyMarkdown)).toEqual(expectedTexts);
    });

    it('leaves out scripts, styles and comments', () => {
        expect(parseTexts('<script>alert(1)</script>\n\n<style>p {}</style>\n\n<!-- draft -->\n\nRoll.')).toEqual(['Roll.']);
    });

    it.each(['<br>', '<img src="cover.jpg">', '<center>Attacks</center>', '<table>\n<tr><td>Hit</td></tr>\n</table>'])(
        'reads Markdown on the line after %j',
        (html) => {
            expect(buildParsedDocument(`${html}\n## Cover`).sections.map((section) => section.headingText)).toEqual([null, 'Cover']);
        },
    );

    it('keeps a paragraph together after a line of inline HTML', () => {
        expect(parseTexts('<b>Roll</b>\ntwo dice')).toEqual(['Roll two dice']);
    });

    it('keeps the text after an unclosed comment', () => {
        expect(parseTexts('<!-- Draft\n\nRoll.')).toEqual(['Draft', 'Roll.']);
    });

    it('converts a table with blank lines and indentation inside', () => {
        const html = '<table>\n  <tr><th>Face</th><th>Result</th></tr>\n\n  <tr>\n\n      <td>Wild</td>\n      <td>Success</td>\n  </tr>\n</table>';

        expect(parseTableRows(html)).toEqual([
            ['Face', 'Result'],
            ['Wild', 'Success'],
        ]);
    });

    it('keeps columns aligned below a cell that spans rows', () => {
        expect(parseTableRows('<table><tr><td rowspan="2">Attack</td><td>Hit</td></tr><tr><td>Wild</td></tr></table>')).toEqual([
            ['Attack', 'Hit'],
            ['', 'Wild'],
        ]);
    });

    it('keeps the caption of a table', () => {
        expect(parseTexts('<table><caption>Faces</caption><tr><td>Hit</td></tr></table>')).toEqual(['Faces', 'Hit']);
    });

    it('writes a row without a table on one line', () => {
        expect(parseTexts('<tr><td>Hit</td><td>2</td></tr><tr><td>Wild</td><td>1</td></tr>')).toEqual(['Hit · 2', 'Wild · 1']);
    });

    it('keeps the headings after an unclosed table', () => {
        const {sections} = buildParsedDocument('<table><tr><td>Hit\n\n## Cover\n\nText.');

        expect(sections.map((section) => section.headingText)).toEqual([null, 'Cover']);
    });

    it('loses no word between misnested tags and Markdown', () => {
        const tags = ['table', 'tbody', 'tr', 'td', 'th', 'ul', 'li', 'div', 'p', 'b', 'h2', 'blockquote'].flatMap((tag) => [`<${tag}>`, `</${tag}>`]);
        const markup = fc.constantFrom(...tags, '\n\n', '\n- ', '\n> ', '\n## ', '\n1. ', '**', '<br>');

        fc.assert(
            fc.property(fc.array(fc.array(markup, {maxLength: 3}), {maxLength: 12}), (markupGroups) => {
                const words = markupGroups.map((_group, index) => `word${index}`);
                const bodyMarkdown = markupGroups.map((group, index) => `${group.join('')}${words[index]} `).join('');

                const parsedWords = parseTexts(bodyMarkdown).flatMap((text) => text.match(/word\d+/g) ?? []);
                expect(parsedWords.sort()).toEqual(words.sort());
            }),
            {numRuns: 500},
        );
    });

    it('keeps the text after thousands of unclosed tags', () => {
        expect(parseTexts(`${'<div>'.repeat(20000)}Cover`)).toEqual(['Cover']);
    });

    it('keeps surplus cells of a table row in its last column', () => {
        expect(parseTexts('| Face | Result |\n|---|---|\n| Hit | Success | Attack only |')).toEqual(['Face', 'Result', 'Hit', 'Success | Attack only']);
    });
});

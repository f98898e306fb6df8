const BULLET_PATTERN = /^\s*•\s*/;

function createParagraph([firstToken, ...otherTokens]) {
    return {
        isListItem: BULLET_PATTERN.test(firstToken.text),
        tokens: [{...firstToken, text: firstToken.text.replace(BULLET_PATTERN, '').trimStart()}, ...otherTokens],
    };
}

/**
 * Splits tokens at line breaks and drops blank lines. A line that starts with a bullet becomes a list item without it.
 * @returns {{isListItem: boolean, tokens: import('./parseCardText').CardTextToken[]}[]}
 */
export function splitIntoParagraphs(tokens) {
    const lines = [[]];

    for (const token of tokens) {
        token.text.split(/\r?\n/).forEach((text, lineOffset) => {
            if (lineOffset > 0) {
                lines.push([]);
            }
            if (text !== '') {
                lines[lines.length - 1].push({...token, text});
            }
        });
    }

    return lines.filter((line) => line.some(({text}) => text.trim() !== '')).map(createParagraph);
}

/** Puts a no-break space between a number and its symbol, so that `2 {power}` and `{range} 3` stay on one line. */
export function bindNumbersToSymbols(text) {
    return text.replace(/(\d) (?=\{)|(\}) (?=\d)/g, '$1$2\u00a0');
}

import sum from 'lodash/sum';

/** Text does not wrap to lines shorter than this many characters: the table scrolls sideways instead. */
const MIN_LINE_LENGTH = 11;
/** The line length of long text in a table that scrolls anyway. */
const SCROLLING_LINE_LENGTH = 22;

/**
 * Returns the width of each column of a table. They add up to `availableWidth`, or to more when the table cannot fit.
 *
 * @param {{maxWordLength: number, maxTextLength: number}[]} columns
 */
export function getColumnWidths(columns, {availableWidth, characterWidth, paddingWidth}) {
    function getWidth({maxWordLength, maxTextLength}, lineLength) {
        // The extra character keeps a word of wide letters from breaking.
        const characterCount = Math.max(maxWordLength + 1, Math.min(maxTextLength, lineLength));
        return Math.min(Math.ceil(characterCount * characterWidth) + paddingWidth, availableWidth);
    }

    const minWidths = columns.map((column) => getWidth(column, MIN_LINE_LENGTH));
    const spareWidth = availableWidth - sum(minWidths);
    if (spareWidth < 0) {
        return columns.map((column) => getWidth(column, SCROLLING_LINE_LENGTH));
    }

    // The spare width goes to the columns that would wrap, or to all alike when none would.
    const weights = columns.map((column, index) => getWidth(column, Infinity) - minWidths[index] + 1);
    const leadingWidths = minWidths.slice(0, -1).map((minWidth, index) => minWidth + Math.floor((spareWidth * weights[index]) / sum(weights)));
    return [...leadingWidths, availableWidth - sum(leadingWidths)];
}

import clamp from 'lodash/clamp';
import {createTextNode, joinTokens} from './textNodes';

const MAX_SPAN = 20;
const ROW_GROUP_TAGS = new Set(['thead', 'tbody', 'tfoot']);
/** A symbol is drawn about as wide as this text. */
const SYMBOL_WIDTH_TEXT = 'xxx';

function isCell(element) {
    return element.name === 'td' || element.name === 'th';
}

function parseSpan(attribute) {
    return clamp(parseInt(attribute, 10) || 1, 1, MAX_SPAN);
}

function createCell(tokens, columnIndex, attributes = {}) {
    const alignment = /center|right/.exec(attributes.align ?? /text-align: *\w+/.exec(attributes.style)?.[0])?.[0] ?? 'left';
    return {...createTextNode('td', tokens), columnIndex, columnSpan: parseSpan(attributes.colspan), alignment};
}

/** Returns the cells of each row. An empty cell fills each position that a `rowspan` above covers, so that columns stay aligned. */
function convertRows(rowElements, convertElements) {
    const firstFreeRowIndexes = [];
    return rowElements.map((rowElement, rowIndex) => {
        const cells = [];
        let columnIndex = 0;
        for (const {attributes, children} of rowElement.children.filter(isCell)) {
            for (; firstFreeRowIndexes[columnIndex] > rowIndex; columnIndex += 1) {
                cells.push(createCell([], columnIndex));
            }
            const cell = createCell(joinTokens(convertElements(children)), columnIndex, attributes);
            cells.push(cell);
            for (; columnIndex < cell.columnIndex + cell.columnSpan; columnIndex += 1) {
                firstFreeRowIndexes[columnIndex] = rowIndex + parseSpan(attributes.rowspan);
            }
        }
        const isHeader = rowElement.children.every(({name}) => name !== 'td');
        return {type: 'tr', isHeader, children: isHeader ? cells.map((cell) => ({...cell, type: 'th'})) : cells};
    });
}

/** Returns each column's longest word and longest text, in characters. The reader derives column widths from them. */
function measureColumns(rows) {
    const cells = rows.flatMap((row) => row.children);
    const columnCount = cells.reduce((count, cell) => Math.max(count, cell.columnIndex + cell.columnSpan), 0);
    const columns = Array.from({length: columnCount}, () => ({maxWordLength: 1, maxTextLength: 1}));
    for (const cell of cells.filter(({columnSpan}) => columnSpan === 1)) {
        const text = cell.tokens.map((token) => (token.type === 'symbol' ? SYMBOL_WIDTH_TEXT : token.text)).join('');
        const column = columns[cell.columnIndex];
        column.maxTextLength = Math.max(column.maxTextLength, text.length);
        column.maxWordLength = Math.max(column.maxWordLength, ...text.split(/\s/).map((word) => word.length));
    }
    return columns;
}

/**
 * Converts a `<table>` element to a table node, preceded by whatever it holds outside its cells, such as a caption.
 *
 * @param {(elements: object[]) => import('./textNodes').RulesNode[]} convertElements
 */
export function convertTable(tableElement, convertElements) {
    const elements = tableElement.children.flatMap((child) => (ROW_GROUP_TAGS.has(child.name) ? child.children : child));
    const rowElements = elements.filter(({name}) => name === 'tr');
    const strayElements = elements.flatMap((element) => (element.name === 'tr' ? element.children.filter((child) => !isCell(child)) : element));
    const rows = convertRows(rowElements, convertElements).filter((row) => row.children.some((cell) => cell.text !== ''));
    const tables = rows.length > 0 ? [{type: 'table', columns: measureColumns(rows), children: rows}] : [];
    return [...convertElements(strayElements), ...tables];
}

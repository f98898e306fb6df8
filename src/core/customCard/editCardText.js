/** Each function takes a text input's `text` and `selection`, a `{start, end}` range, and returns both after the edit. */

const BOLD_MARKER = '**';

function splitAtSelection(text, {start, end}) {
    return [text.slice(0, start), text.slice(start, end), text.slice(end)];
}

/** Replaces the selection with a game symbol and moves the caret after it. */
export function insertSymbol(text, selection, symbolName) {
    const [before, , after] = splitAtSelection(text, selection);
    const head = `${before}{${symbolName}}`;

    return {text: head + after, selection: {start: head.length, end: head.length}};
}

/** Puts bold markers around the selection, or removes the ones that are there. */
export function toggleBold(text, selection) {
    const [before, selected, after] = splitAtSelection(text, selection);
    const isBold = before.endsWith(BOLD_MARKER) && after.startsWith(BOLD_MARKER);
    const head = isBold ? before.slice(0, -BOLD_MARKER.length) : before + BOLD_MARKER;
    const tail = isBold ? after.slice(BOLD_MARKER.length) : BOLD_MARKER + after;

    return {text: head + selected + tail, selection: {start: head.length, end: head.length + selected.length}};
}

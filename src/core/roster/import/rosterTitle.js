import {MAX_ROSTER_NAME_LENGTH, truncateCodePoints} from 'server/domain/limits';

const TABLETOP_LINE = /\[\d{8}\]$/;
const LETTER = /[a-z]/i;
const TITLE_PREFIX = /^(?:#+ |(?:roster |list )?name: *)/i;
const BOLD_MARKERS = /^\*\*|\*\*$/g;

function listCandidates(line) {
    return line.items.flatMap(({candidates}) => candidates);
}

function hasCharacter(line) {
    return listCandidates(line).some(({type}) => type === 'character');
}

/** Returns whether `lines` are the body of one of the two exports. */
function hasExportLayout(lines) {
    return (lines[0].kind === 'heading' && lines[0].sections[0] === 'characters') || lines.some(({text}) => TABLETOP_LINE.test(text));
}

/** Returns whether the first line is the roster's name. A roster may be named after a card, so the layout decides before the name does. */
export function hasTitleLine([firstLine, ...otherLines]) {
    if (otherLines.length === 0) {
        return false;
    }
    const hasCard = listCandidates(firstLine).length > 0;
    if (firstLine.kind === 'rosterCode' || firstLine.kind === 'cardCode') {
        // A date in a title looks like an unknown code.
        return !hasCard && firstLine.items.length === 1 && !TABLETOP_LINE.test(firstLine.text) && (LETTER.test(firstLine.text) || hasExportLayout(otherLines));
    }
    if (hasExportLayout(otherLines)) {
        return true;
    }
    // A list starts with its characters.
    return firstLine.kind === 'names' && (!hasCard || TITLE_PREFIX.test(firstLine.text) || (!hasCharacter(firstLine) && hasCharacter(otherLines[0])));
}

export function parseTitle(lineText) {
    return truncateCodePoints(lineText.replace(TITLE_PREFIX, '').replace(BOLD_MARKERS, ''), MAX_ROSTER_NAME_LENGTH).trim();
}

import {countCodePoints, MAX_ROSTER_NAME_LENGTH, truncateCodePoints} from 'server/domain/limits';
import {isCertainMatch} from './importItems';
import {hasLetter} from './lineSyntax';
import {hasCharacter, isCodeLine, listCandidates} from './readLines';

const TABLETOP_LINE = /\[\d{8}\]$/;
const LINK = /^<?\w+:\/\//;
const TITLE_PREFIX = /^(?:#+ |(?:roster |list )?name: *)/i;
const BOLD_MARKERS = /^\*\*|\*\*$/g;

/** Returns whether `lines` are the body of one of the two exports. */
function hasExportLayout(lines) {
    return (lines[0].kind === 'heading' && lines[0].sections[0] === 'characters') || lines.some(({text}) => TABLETOP_LINE.test(text));
}

/** A date in a title looks like an unknown code. Above an export, the title may have several dates, or a date and a card's name. */
function isTitleWithDate(line, otherLines) {
    const {text, items} = line;
    if (items.some(isCertainMatch) || TABLETOP_LINE.test(text)) {
        return false;
    }
    if (hasExportLayout(otherLines)) {
        return items.length === 1 || (hasLetter(text) && countCodePoints(text) <= MAX_ROSTER_NAME_LENGTH);
    }
    return items.length === 1 && hasLetter(text) && listCandidates(line).length === 0;
}

/** Returns whether the first line is the roster's name. A roster may be named after a card, so the layout decides before the name does. */
export function hasTitleLine([firstLine, ...otherLines]) {
    if (otherLines.length === 0 || LINK.test(firstLine.text)) {
        return false;
    }
    const hasCard = listCandidates(firstLine).length > 0;
    if (isCodeLine(firstLine)) {
        return isTitleWithDate(firstLine, otherLines);
    }
    if (hasExportLayout(otherLines)) {
        return true;
    }
    // A list starts with its characters.
    return firstLine.kind === 'names' && (!hasCard || TITLE_PREFIX.test(firstLine.text) || (!hasCharacter(firstLine) && hasCharacter(otherLines[0])));
}

/** Removes the first line, and its copies in a roster that was pasted more than once. */
export function removeTitleLines(lines) {
    return lines.filter(({text}, index) => text !== lines[0].text || lines[index + 1]?.text !== lines[1].text);
}

export function parseTitle(lineText) {
    return truncateCodePoints(lineText.replace(TITLE_PREFIX, '').replace(BOLD_MARKERS, ''), MAX_ROSTER_NAME_LENGTH).trim();
}

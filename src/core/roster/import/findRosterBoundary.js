import findIndex from 'lodash/findIndex';
import findLastIndex from 'lodash/findLastIndex';
import last from 'lodash/last';
import {isCertainMatch} from './importItems';
import {hasCharacter, isCodeLine, listCandidates} from './readLines';

/** Returns whether `line` is the last card of a list and not the next roster's title, which may also name a card. */
function isListEnd(line, precedingLine) {
    if (line.kind !== 'names') {
        return listCandidates(line).length > 0;
    }
    const precedingEntry = last(listCandidates(precedingLine));
    const hasSameType = listCandidates(line).some(({type}) => !precedingEntry || type === precedingEntry.type);
    return hasSameType || (line.items.some(isCertainMatch) && !isCodeLine(precedingLine));
}

/** `lines` end before another roster's first card. Returns the index at which that roster's title and heading start. */
function findNextTitleIndex(lines) {
    const index = findLastIndex(lines, ({items}) => items.length > 0);
    return index === 0 || isListEnd(lines[index], lines[index - 1]) ? index + 1 : index;
}

/**
 * Returns the index of the first of `lines` that belongs to the next roster, whose first matched card is on `nextLine`.
 * `rereadLine` reads a line without the heading above it, under which a misspelled character matches nothing.
 */
export function findRosterBoundary(lines, nextLine, rereadLine) {
    const unmatchedIndex = findLastIndex(lines, (line) => listCandidates(line).length > 0) + 1;
    const earliestIndex = Math.min(unmatchedIndex, findNextTitleIndex(lines));
    // A blank line above a heading may be the one below the title.
    const paragraphIndex = findIndex([...lines, nextLine], ({isParagraphStart, kind}) => isParagraphStart && kind !== 'heading', earliestIndex);
    if (paragraphIndex !== -1) {
        return paragraphIndex;
    }
    const characterIndex = findIndex(lines, (line) => hasCharacter(rereadLine(line)), unmatchedIndex);
    return findNextTitleIndex(characterIndex === -1 ? lines : lines.slice(0, characterIndex));
}

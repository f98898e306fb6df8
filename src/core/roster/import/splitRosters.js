import countBy from 'lodash/countBy';
import intersection from 'lodash/intersection';
import unionBy from 'lodash/unionBy';
import {CLASSIC_FORMAT, getSectionLimits, ROSTER_SECTIONS} from 'server/domain/rosterFormats';
import {getEntrySection} from '../entryReferences';
import {findRosterBoundary} from './findRosterBoundary';
import {isCodeLine} from './readLines';
import {splitRuns} from './splitRuns';

/** A list beside a roster code may be typed from memory, so this fraction of its cards may differ. */
const MAX_LIST_DIFFERENCE = 0.5;

/** Returns the items that have a candidate, each with its `line`. */
function listMatches(lines) {
    return lines.flatMap((line) => line.items.filter(({skipReason}) => skipReason === null).map((item) => ({...item, line})));
}

/** Returns the sections in which `matches` are more than half of the cards that any format allows. */
function listFilledSections(matches, catalog) {
    const formats = [CLASSIC_FORMAT, ...catalog.rosterFormats];
    const countsBySection = countBy(matches, ({candidates}) => getEntrySection(candidates[0]));
    return ROSTER_SECTIONS.filter((section) => formats.every((format) => countsBySection[section] > getSectionLimits(format)[section] / 2));
}

function countNewMatches(matches, earlierMatches) {
    const earlierEntries = new Set(earlierMatches.flatMap(({candidates}) => candidates));
    return matches.filter(({candidates}) => !candidates.some((entry) => earlierEntries.has(entry))).length;
}

function isCodeAndList(lines) {
    return lines.some(({kind}) => kind === 'rosterCode') && !lines.every(isCodeLine);
}

/** Two parts of one roster cannot both fill a section, so a run that fills it again is either a repetition or another roster. */
function isAnotherRoster(runMatches, rosterMatches, catalog) {
    const runSections = listFilledSections(runMatches, catalog);
    if (runSections.length === 0) {
        return false;
    }
    const isDifferentFrom = (matches, maxNewCount) =>
        intersection(runSections, listFilledSections(matches, catalog)).length > 0 && countNewMatches(runMatches, matches) > maxNewCount;
    const sameNotationMatches = rosterMatches.filter(({line}) => !isCodeAndList([line, runMatches[0].line]));

    return isDifferentFrom(sameNotationMatches, 0) || isDifferentFrom(rosterMatches, runMatches.length * MAX_LIST_DIFFERENCE);
}

/** @returns {import('./readLines').ImportLine[][]} The lines of each roster. Text without a card is one roster. */
export function splitRosters(lines, catalog, rereadLine) {
    const runs = splitRuns(lines);
    if (runs.length <= 1) {
        return [lines];
    }
    const rosters = [[]];
    let rosterMatches = [];

    for (const run of runs) {
        const rosterLines = rosters[rosters.length - 1];
        const runMatches = listMatches(run);
        if (isAnotherRoster(runMatches, rosterMatches, catalog)) {
            const leadingLines = rosterLines.splice(findRosterBoundary(rosterLines, run[0], rereadLine));
            rosters.push([...leadingLines, ...run]);
            rosterMatches = runMatches;
        } else {
            rosterLines.push(...run);
            rosterMatches = unionBy(rosterMatches, runMatches, 'sourceText');
        }
    }
    return rosters;
}

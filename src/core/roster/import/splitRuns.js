/** Returns the entry type that all of an item's candidates have, or undefined. */
function getItemType({candidates}) {
    const type = candidates[0]?.type;
    return candidates.length === 1 || candidates.every((entry) => entry.type === type) ? type : undefined;
}

/** A roster lists its characters before its tactics and crises. */
function isRestart(precedingType, type) {
    return type === 'character' && precedingType !== 'character';
}

/** Splits a line that holds several roster codes. */
function splitLine(line) {
    const startIndexes = [0];
    let precedingType = 'character';
    line.items.forEach((item, index) => {
        const type = getItemType(item);
        if (isRestart(precedingType, type)) {
            startIndexes.push(index);
        }
        precedingType = type ?? precedingType;
    });
    return startIndexes.map((startIndex, index) => ({...line, items: line.items.slice(startIndex, startIndexes[index + 1])}));
}

/**
 * Splits `lines` wherever a roster could start: at a roster code, and at a character that follows a tactic or a crisis.
 * @returns {import('./readLines').ImportLine[][]} The runs of lines between those points.
 */
export function splitRuns(lines) {
    const runs = [];
    let precedingType = 'character';
    for (const line of lines.flatMap((wholeLine) => (wholeLine.kind === 'rosterCode' ? splitLine(wholeLine) : wholeLine))) {
        const types = line.items.map(getItemType).filter(Boolean);
        if (runs.length === 0 || line.kind === 'rosterCode' || isRestart(precedingType, types[0])) {
            runs.push([]);
        }
        runs[runs.length - 1].push(line);
        precedingType = types[types.length - 1] ?? precedingType;
    }
    return runs;
}

const previousScansByIndex = new WeakMap();

/**
 * Returns the records of `index` that contain each of `words`.
 * A keystroke usually extends the previous query, so only that query's candidates can still match and the rest are not scanned again.
 */
export function findCandidates(index, words) {
    const previousScan = previousScansByIndex.get(index);
    const isExtendedQuery = previousScan?.words.every((previousWord) => words.some((word) => word.includes(previousWord)));
    const scannedRecords = isExtendedQuery ? previousScan.candidates : index;
    const candidates = words.reduce((records, word) => records.filter(({content}) => content.includes(word)), scannedRecords);

    previousScansByIndex.set(index, {words, candidates});
    return candidates;
}

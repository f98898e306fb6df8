import {getColumnWidths} from '../getColumnWidths';

const METRICS = {availableWidth: 300, characterWidth: 10, paddingWidth: 10};
const SHORT_COLUMN = {maxWordLength: 4, maxTextLength: 4};
const SENTENCE_COLUMN = {maxWordLength: 8, maxTextLength: 60};

it('gives the spare width to the column that would wrap', () => {
    expect(getColumnWidths([SHORT_COLUMN, SENTENCE_COLUMN], METRICS)).toEqual([60, 240]);
});

it('shares the spare width when no column would wrap', () => {
    expect(getColumnWidths([SHORT_COLUMN, SHORT_COLUMN], METRICS)).toEqual([150, 150]);
});

it('exceeds the available width instead of squeezing sentences', () => {
    expect(getColumnWidths([SENTENCE_COLUMN, SENTENCE_COLUMN, SENTENCE_COLUMN], METRICS)).toEqual([230, 230, 230]);
});

it('makes no column wider than the viewport', () => {
    expect(getColumnWidths([SHORT_COLUMN, {maxWordLength: 90, maxTextLength: 90}], METRICS)).toEqual([60, 300]);
});

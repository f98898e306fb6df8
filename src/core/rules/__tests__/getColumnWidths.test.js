import {getColumnWidths} from '../getColumnWidths';

const METRICS = {availableWidth: 300, characterWidth: 10, paddingWidth: 10};
const SHORT_COLUMN = {maxWordLength: 4, maxTextLength: 4};
const SENTENCE_COLUMN = {maxWordLength: 8, maxTextLength: 60};

it('fills the available width and gives most of it to the longer text', () => {
    expect(getColumnWidths([SHORT_COLUMN, SENTENCE_COLUMN], METRICS)).toEqual([58, 242]);
});

it('exceeds the available width instead of squeezing sentences', () => {
    expect(getColumnWidths([SENTENCE_COLUMN, SENTENCE_COLUMN, SENTENCE_COLUMN], METRICS)).toEqual([230, 230, 230]);
});

it('makes no column wider than the viewport', () => {
    expect(getColumnWidths([SHORT_COLUMN, {maxWordLength: 90, maxTextLength: 90}], METRICS)).toEqual([50, 300]);
});

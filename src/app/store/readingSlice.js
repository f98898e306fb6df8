import {createSlice} from '@reduxjs/toolkit';

/** Multiplies the app's text size in the reader only. */
export const READER_TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5];

function isSameHeading(first, second) {
    return first.documentId === second.documentId && first.headingSlug === second.headingSlug;
}

const readingSlice = createSlice({
    name: 'reading',
    initialState: {bookmarks: [], positionsByDocumentId: {}, lastChapterId: null, isKeepAwakeEnabled: false, readerTextScale: 1},
    reducers: {
        addBookmark(state, {payload: {documentId, headingSlug, headingText}}) {
            const bookmark = {documentId, headingSlug, headingText};
            if (!state.bookmarks.some((other) => isSameHeading(other, bookmark))) {
                state.bookmarks.push(bookmark);
            }
        },
        removeBookmark(state, {payload}) {
            state.bookmarks = state.bookmarks.filter((bookmark) => !isSameHeading(bookmark, payload));
        },
        saveReadingPosition(state, {payload: {documentId, isChapter, position}}) {
            state.positionsByDocumentId[documentId] = position;
            if (isChapter) {
                state.lastChapterId = documentId;
            }
        },
        setKeepAwakeEnabled(state, {payload}) {
            state.isKeepAwakeEnabled = payload;
        },
        setReaderTextScale(state, {payload}) {
            state.readerTextScale = payload;
        },
    },
});

export const readingReducer = readingSlice.reducer;
export const {addBookmark, removeBookmark, saveReadingPosition, setKeepAwakeEnabled, setReaderTextScale} = readingSlice.actions;

export const selectBookmarks = (state) => state.reading.bookmarks;
export const selectIsBookmarked = (state, location) => selectBookmarks(state).some((bookmark) => isSameHeading(bookmark, location));
export const selectReadingPosition = (state, documentId) => state.reading.positionsByDocumentId[documentId];
export const selectLastChapterId = (state) => state.reading.lastChapterId;
export const selectIsKeepAwakeEnabled = (state) => state.reading.isKeepAwakeEnabled;
export const selectReaderTextScale = (state) => state.reading.readerTextScale;

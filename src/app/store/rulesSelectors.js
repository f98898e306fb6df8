import {createSelector} from '@reduxjs/toolkit';
import {createRulesSearchIndex} from 'core/rules/createRulesSearchIndex';
import {resolveBookmarks} from 'core/rules/resolveBookmarks';
import {resolveRulesLocation} from 'core/rules/resolveRulesLink';
import {createRulebook, getChapterNumber} from 'core/rules/rulebook';
import {selectCatalog} from './catalogSlice';
import {selectBookmarks, selectLastChapterId, selectReadingPosition} from './readingSlice';

export const selectRulesDocuments = (state) => selectCatalog(state).rulesDocs;
const selectGlossaryTerms = (state) => selectCatalog(state).glossaryTerms;
const selectLastChapterPosition = (state) => selectReadingPosition(state, selectLastChapterId(state));

export const selectRulesDocument = (state, documentId) => selectCatalog(state).rulesDocsById.get(documentId);

export const selectGlossaryTermCount = (state) => selectGlossaryTerms(state).length;

export const selectRulebook = createSelector([selectRulesDocuments], createRulebook);

export const selectChapterNumber = (state, rulesDocument) => getChapterNumber(selectRulebook(state), rulesDocument);

/** Parses every rules document on first use, so read it only once there is a query. */
export const selectRulesSearchIndex = createSelector([selectRulesDocuments, selectGlossaryTerms], createRulesSearchIndex);

export const selectGlossarySearchIndex = createSelector([selectGlossaryTerms], (glossaryTerms) => createRulesSearchIndex([], glossaryTerms));

export const selectResolvedBookmarks = createSelector([selectBookmarks, selectRulebook], resolveBookmarks);

/** Returns the `location` and `progress` of the chapter that was read last, or null if there is none. */
export const selectLastReading = createSelector([selectLastChapterId, selectLastChapterPosition, selectCatalog], (documentId, position, catalog) => {
    const location = resolveRulesLocation({documentId, headingSlug: position?.headingSlug}, catalog);
    return location && {location, progress: position?.progress ?? 0};
});

import {createSelector} from '@reduxjs/toolkit';
import {createGlossaryIndex} from 'core/cardText/glossaryLinks';
import {findEntriesMentioningTerm} from 'core/catalog/termMentions';
import {selectCatalog} from './catalogSlice';

export const selectGlossaryTerm = (state, termId) => selectCatalog(state).glossaryTermsById.get(termId);

export const selectGlossaryIndex = createSelector([(state) => selectCatalog(state).glossaryTerms], createGlossaryIndex);

export const selectEntriesMentioningTerm = createSelector([selectCatalog, selectGlossaryIndex, selectGlossaryTerm], (catalog, glossaryIndex, glossaryTerm) =>
    glossaryTerm ? findEntriesMentioningTerm(catalog, glossaryIndex, glossaryTerm) : [],
);

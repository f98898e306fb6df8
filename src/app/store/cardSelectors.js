import {createSelector} from '@reduxjs/toolkit';
import {createGlossaryIndex} from 'core/cardText/glossaryLinks';
import {getCardEntry} from 'core/catalog/cardEntries';
import {findCardsMentioningTerm} from 'core/catalog/termMentions';
import {selectCatalog} from './catalogSlice';

export const selectGlossaryTerm = (state, termId) => selectCatalog(state).glossaryTermsById.get(termId);

export const selectGlossaryIndex = createSelector([(state) => selectCatalog(state).glossaryTerms], createGlossaryIndex);

export const selectCardsMentioningTerm = createSelector([selectCatalog, selectGlossaryIndex, selectGlossaryTerm], (catalog, glossaryIndex, glossaryTerm) =>
    glossaryTerm ? findCardsMentioningTerm(catalog, glossaryIndex, glossaryTerm) : [],
);

export const selectEntriesMentioningTerm = createSelector([selectCatalog, selectCardsMentioningTerm], (catalog, cards) =>
    cards.map((card) => getCardEntry(catalog, card)),
);

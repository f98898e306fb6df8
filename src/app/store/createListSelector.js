import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** A `createSelector` that returns its previous array when the new one has the same elements. */
export function createListSelector(inputSelectors, createList) {
    return createSelector(inputSelectors, createList, {memoizeOptions: {resultEqualityCheck: shallowEqual}});
}

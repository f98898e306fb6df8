/** A thunk that resolves once the store's pending writes are in storage. */
export const flushWrites = (_dispatch, _getState, {flushStorage}) => flushStorage();

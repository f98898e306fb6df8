import memoize from 'lodash/memoize';

/** Caches `createValue(object)` for as long as `object` is referenced elsewhere, so a catalog update frees what was derived from the rows it replaces. */
export function memoizeByIdentity(createValue) {
    const getValue = memoize(createValue);
    getValue.cache = new WeakMap();
    return getValue;
}

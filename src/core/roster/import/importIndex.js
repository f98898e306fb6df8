import once from 'lodash/once';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {listRosterEntries} from '../entryReferences';
import {getExportCode} from '../exportRoster';
import {createNameIndex} from './nameIndex';

function createImportIndex(catalog) {
    const entries = listRosterEntries(catalog);
    return {
        entriesByCode: new Map(entries.map((entry) => [getExportCode(entry), entry])),
        // A roster code needs no names, so they are normalized on first use.
        getNameIndex: once(() => createNameIndex(entries)),
    };
}

/** Returns the lookup tables of `catalog`, which are built once. */
export const getImportIndex = memoizeByIdentity(createImportIndex);

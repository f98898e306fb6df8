import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {mapTables} from './contentTables.js';

const compressWithGzip = promisify(zlib.gzip);
const compressWithBrotli = promisify(zlib.brotliCompress);

// The default quality, 11, takes over a second on a full catalog, and the first request after each edit waits for it.
const BROTLI_OPTIONS = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 7}};

function buildResponseBody({entries, ...version}, isReplacement) {
    const body = {...version, isReplacement, ...mapTables(() => []), deletedRows: []};
    for (const entry of entries) {
        const row = entry.table === 'errata' ? {...entry.row, version: entry.version} : entry.row;
        if (entry.isDeleted) {
            body.deletedRows.push({table: entry.table, id: row.id, row});
        } else {
            body[entry.table].push(row);
        }
    }
    return body;
}

function indexById(rows) {
    return new Map(rows.map((row) => [row.id, row]));
}

function indexRetiredRows(catalog, tableName) {
    return indexById(catalog.deletedRows.filter(({table}) => table === tableName).map(({row}) => row));
}

function indexCatalog(catalog) {
    return {
        version: catalog.version,
        affiliationsById: indexById(catalog.affiliations),
        charactersById: indexById(catalog.characters),
        cardsById: indexById(catalog.cards),
        rosterFormatsById: indexById(catalog.rosterFormats),
        retiredAffiliationsById: indexRetiredRows(catalog, 'affiliations'),
        retiredCharactersById: indexRetiredRows(catalog, 'characters'),
        retiredCardsById: indexRetiredRows(catalog, 'cards'),
    };
}

export function createCatalogService(catalogRepository) {
    let cache = null;
    let pendingVersion = null;

    /** Concurrent requests share one query. */
    function getSharedVersion() {
        pendingVersion ??= catalogRepository.getVersion().finally(() => {
            pendingVersion = null;
        });
        return pendingVersion;
    }

    async function loadSnapshot() {
        const catalog = buildResponseBody(await catalogRepository.findChanges(0), true);
        const identity = Buffer.from(JSON.stringify(catalog));
        const [br, gzip] = await Promise.all([compressWithBrotli(identity, BROTLI_OPTIONS), compressWithGzip(identity)]);
        return {index: indexCatalog(catalog), response: {versionToken: catalog.versionToken, bodiesByEncoding: {br, gzip, identity}}};
    }

    // The cache holds the promise, so that concurrent requests after an edit share one load.
    async function getSnapshot() {
        const {versionToken} = await getSharedVersion();
        if (cache?.versionToken !== versionToken) {
            const snapshotPromise = loadSnapshot().catch((error) => {
                cache = null;
                throw error;
            });
            cache = {versionToken, snapshotPromise};
        }
        return cache.snapshotPromise;
    }

    return {
        getVersion() {
            return catalogRepository.getVersion();
        },

        /** Returns the rows changed after `sinceVersion`, or null if the client needs the full catalog instead. */
        async findChanges(sinceVersion, versionToken) {
            const changes = sinceVersion === 0 ? null : await catalogRepository.findChanges(sinceVersion, versionToken);
            return changes && buildResponseBody(changes, false);
        },

        /** Returns the full catalog as `{versionToken, bodiesByEncoding}`, with a JSON Buffer for each content encoding. */
        async getFullResponse() {
            return (await getSnapshot()).response;
        },

        /** Returns the current catalog as the Maps that the functions in server/domain take. */
        async getCatalogIndex() {
            return (await getSnapshot()).index;
        },
    };
}

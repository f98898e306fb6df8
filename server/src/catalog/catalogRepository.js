import {and, desc, eq, exists, getTableName, gt} from 'drizzle-orm';
import {CONTENT_TABLES, mapContentColumns, TABLE_NAMES} from './contentTables.js';
import {catalogEntries, catalogVersions} from './schema.js';

const TABLE_NAMES_BY_SQL_NAME = new Map(TABLE_NAMES.map((tableName) => [getTableName(CONTENT_TABLES[tableName]), tableName]));

function formatVersion({version, versionToken, publishedAt}) {
    return {version, versionToken, publishedAt: publishedAt.toISOString()};
}

function formatEntry({tableName, version, isDeleted, rowData}) {
    const table = TABLE_NAMES_BY_SQL_NAME.get(tableName);
    const content = mapContentColumns(table, (_field, column) => rowData[column.name]);
    return {table, version, isDeleted, row: {...content, updatedAt: new Date(rowData.updated_at).toISOString()}};
}

/** Reads the published catalog from the two tables that the versioning triggers maintain. */
export function createCatalogRepository(database) {
    function selectLatestVersion() {
        return database.select().from(catalogVersions).orderBy(desc(catalogVersions.version)).limit(1);
    }

    // Most requests run this query, so it is built and planned once.
    const latestVersionQuery = selectLatestVersion().prepare('get_catalog_version');

    return {
        async getVersion() {
            const [latestVersion] = await latestVersionQuery.execute();
            return formatVersion(latestVersion);
        },

        /**
         * Returns the latest version with the `entries` changed after `sinceVersion`, or null if this database has no such version, or has it
         * under a token other than the optional `versionToken`. One statement reads both, so the entries always match the version.
         */
        async findChanges(sinceVersion, versionToken) {
            const latest = selectLatestVersion().as('latest');
            const baseVersionQuery = database
                .select()
                .from(catalogVersions)
                .where(and(eq(catalogVersions.version, sinceVersion), versionToken ? eq(catalogVersions.versionToken, versionToken) : undefined));
            const results = await database
                .select({version: latest.version, versionToken: latest.versionToken, publishedAt: latest.publishedAt, entry: catalogEntries})
                .from(latest)
                .leftJoin(catalogEntries, gt(catalogEntries.version, sinceVersion))
                .where(exists(baseVersionQuery))
                .orderBy(catalogEntries.tableName, catalogEntries.rowId);
            if (results.length === 0) {
                return null;
            }
            return {...formatVersion(results[0]), entries: results.filter(({entry}) => entry !== null).map(({entry}) => formatEntry(entry))};
        },
    };
}

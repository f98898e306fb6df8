import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {quoteValue} from '../../../domain/cardStats.js';
import {CatalogError} from '../CatalogError.js';
import {mapContentColumns, mapTables, TABLE_NAMES} from '../contentTables.js';
import {listStringFields} from '../listStringFields.js';
import {CATALOG_FILE_SCHEMA, SCHEMA_VERSION} from './catalogFileSchema.js';

const validateSchema = addFormats(new Ajv({allErrors: true, verbose: true})).compile(CATALOG_FILE_SCHEMA);

function describeSchemaError({keyword, params, parentSchema, data}, field) {
    if (keyword === 'required') {
        return {field: params.missingProperty, message: 'is required'};
    }
    if (keyword === 'additionalProperties') {
        return {field: params.additionalProperty, message: `is not a known field, expected one of ${Object.keys(parentSchema.properties).join(', ')}`};
    }
    return {field, message: `must be ${parentSchema.description}, received ${quoteValue(data)}`};
}

function convertSchemaError(error, catalogFile) {
    const [table, index, field = 'row', itemIndex] = error.instancePath.split('/').slice(1);
    if (index === undefined) {
        return describeSchemaError(error, table);
    }
    const id = catalogFile[table][index]?.id;
    const location = typeof id === 'string' && field !== 'id' ? {table, id} : {table, index: Number(index)};
    return {...location, ...describeSchemaError(error, itemIndex === undefined ? field : `${field}[${itemIndex}]`)};
}

function findDuplicateIds(table, rows) {
    const lastIndexesById = new Map(rows.map(({id}, index) => [id, index]));
    return rows.flatMap(({id}, index) =>
        lastIndexesById.get(id) === index ? [] : {table, id, field: 'id', message: `must be unique, but is at indexes ${index} and ${lastIndexesById.get(id)}`},
    );
}

function findUnstorableStrings(table, rows) {
    return rows.flatMap((row) =>
        listStringFields(row)
            .filter(({value}) => value.includes('\0') || !value.isWellFormed())
            .map(({field}) => ({table, id: row.id, field, message: 'must not contain a NUL character or an unpaired surrogate'})),
    );
}

function assertNoProblems(problems) {
    if (problems.length > 0) {
        throw new CatalogError('the catalog file is invalid', problems);
    }
}

/**
 * Validates each row's own fields and returns an array for every table, with absent fields set to their defaults.
 * It does not check references, which can point at rows outside the file: see `findCatalogProblems`.
 *
 * @throws {CatalogError}
 */
export function parseCatalogFile(catalogFile) {
    if (catalogFile?.schemaVersion !== SCHEMA_VERSION) {
        throw new CatalogError(`not a supported catalog file: schemaVersion must be ${SCHEMA_VERSION}, received ${quoteValue(catalogFile?.schemaVersion)}`);
    }
    assertNoProblems(validateSchema(catalogFile) ? [] : validateSchema.errors.map((error) => convertSchemaError(error, catalogFile)));

    const tables = mapTables((table) =>
        (catalogFile[table] ?? []).map((row) => mapContentColumns(table, (field, column) => row[field] ?? column.default ?? null)),
    );
    assertNoProblems(TABLE_NAMES.flatMap((table) => [...findDuplicateIds(table, tables[table]), ...findUnstorableStrings(table, tables[table])]));
    return tables;
}

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {quoteValue} from '../../../domain/cardStats.js';
import {isStorableText, UNSTORABLE_TEXT_MESSAGE} from '../../db/storableText.js';
import {CatalogError, formatProblem} from '../CatalogError.js';
import {TABLE_NAMES} from '../contentTables.js';
import {listStringFields} from '../listStringFields.js';
import {CATALOG_FILE_SCHEMA, SCHEMA_VERSION} from './catalogFileSchema.js';

const REQUIRED_FIELDS_BY_CARD_KIND = {stat: 'characterId', crisis_secure: 'threat', crisis_extract: 'threat'};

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

function findSchemaProblems(catalogFile) {
    const problems = validateSchema(catalogFile) ? [] : validateSchema.errors.map((error) => convertSchemaError(error, catalogFile));
    // One value can fail several keywords, which all give the same message.
    return [...new Map(problems.map((problem) => [formatProblem(problem), problem])).values()];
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
            .filter(({value}) => !isStorableText(value))
            .map(({field}) => ({table, id: row.id, field, message: UNSTORABLE_TEXT_MESSAGE})),
    );
}

function findIncompleteCards(cards = []) {
    return cards
        .map((card) => ({card, field: REQUIRED_FIELDS_BY_CARD_KIND[card.kind]}))
        .filter(({card, field}) => field && (card[field] ?? null) === null)
        .map(({card, field}) => ({table: 'cards', id: card.id, field, message: `is required when kind is ${card.kind}`}));
}

function assertNoProblems(problems) {
    if (problems.length > 0) {
        throw new CatalogError('the catalog file is invalid', problems);
    }
}

/**
 * Validates each row on its own. References can point at rows outside the file, so `findCatalogProblems` checks those.
 *
 * @throws {CatalogError}
 */
export function validateCatalogFile(catalogFile) {
    if (catalogFile?.schemaVersion !== SCHEMA_VERSION) {
        throw new CatalogError(`not a supported catalog file: schemaVersion must be ${SCHEMA_VERSION}, received ${quoteValue(catalogFile?.schemaVersion)}`);
    }
    assertNoProblems(findSchemaProblems(catalogFile));

    const tableNames = TABLE_NAMES.filter((table) => catalogFile[table]);
    assertNoProblems([
        ...tableNames.flatMap((table) => findDuplicateIds(table, catalogFile[table])),
        ...tableNames.flatMap((table) => findUnstorableStrings(table, catalogFile[table])),
        ...findIncompleteCards(catalogFile.cards),
    ]);
}

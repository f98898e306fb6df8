// The JSON Schema of a catalog file. Types and required fields come from the Drizzle tables, so a new column needs no change here.
// Each `description` completes the error message "FIELD must be ...".
import {getContentColumns, mapContentColumns, mapTables} from '../contentTables.js';
import * as formats from '../fieldFormats.js';

export const SCHEMA_VERSION = 1;

const MAX_SQL_INTEGER = 2 ** 31 - 1;

function createStringSchema(pattern, description) {
    return {type: 'string', pattern, description};
}

function createIntegerSchema(minimum, maximum) {
    return {type: 'integer', minimum, maximum, description: `an integer from ${minimum} to ${maximum}`};
}

const ID_SCHEMA = {
    ...createStringSchema(formats.ID_PATTERN, `an id of 1 to ${formats.MAX_ID_LENGTH} letters, digits, hyphens or underscores`),
    maxLength: formats.MAX_ID_LENGTH,
};
const NOT_BLANK_SCHEMA = createStringSchema(formats.NOT_BLANK_PATTERN, 'a non-blank string');

const SCHEMAS_BY_FIELD = {
    id: ID_SCHEMA,
    cardId: ID_SCHEMA,
    characterId: ID_SCHEMA,
    name: NOT_BLANK_SCHEMA,
    alterEgo: NOT_BLANK_SCHEMA,
    summary: NOT_BLANK_SCHEMA,
    term: NOT_BLANK_SCHEMA,
    title: NOT_BLANK_SCHEMA,
    aliases: {type: 'array', items: NOT_BLANK_SCHEMA, description: 'an array of strings'},
    color: createStringSchema(formats.COLOR_PATTERN, 'a color such as "#2563d9"'),
    exportCode: createStringSchema(formats.EXPORT_CODE_PATTERN, 'a string of 8 digits'),
    imagePath: createStringSchema(formats.IMAGE_PATH_PATTERN, 'a relative path such as "cards/air-cover.jpg"'),
    rulesLink: createStringSchema(formats.RULES_LINK_PATTERN, 'a rules document id with an optional "#heading-slug"'),
    date: {
        type: 'string',
        format: 'date',
        formatMinimum: formats.MIN_ERRATA_DATE,
        formatMaximum: formats.MAX_ERRATA_DATE,
        description: `a YYYY-MM-DD date from ${formats.MIN_ERRATA_DATE} to ${formats.MAX_ERRATA_DATE}`,
    },
    maxCharacterCount: createIntegerSchema(1, formats.MAX_COUNT),
    order: createIntegerSchema(-MAX_SQL_INTEGER, MAX_SQL_INTEGER),
};

const SCHEMAS_BY_DATA_TYPE = {
    string: {type: 'string', description: 'a string'},
    number: createIntegerSchema(0, formats.MAX_COUNT),
    boolean: {type: 'boolean', description: 'true or false'},
    array: {type: 'array', items: ID_SCHEMA, description: 'an array of ids'},
    json: {type: 'object', description: 'an object'},
};

function isRequired(column) {
    // The date column's default is for the console. In a file it would make the result depend on the day of the import.
    return column.notNull && (!column.hasDefault || column.name === 'date');
}

function createFieldSchema(field, column) {
    if (column.enumValues) {
        return {enum: column.enumValues, description: `one of ${column.enumValues.join(', ')}`};
    }
    return {...(SCHEMAS_BY_FIELD[field] ?? SCHEMAS_BY_DATA_TYPE[column.dataType]), nullable: !isRequired(column)};
}

function createTableSchema(tableName) {
    const columns = getContentColumns(tableName);
    return {
        type: 'array',
        description: 'an array of rows',
        items: {
            type: 'object',
            description: 'an object',
            additionalProperties: false,
            required: Object.keys(columns).filter((field) => isRequired(columns[field])),
            properties: mapContentColumns(tableName, createFieldSchema),
            // A row copied from `GET /catalog` has these fields. The database sets them, so their values are ignored.
            patternProperties: {'^(updatedAt|version)$': true},
        },
    };
}

export const CATALOG_FILE_SCHEMA = {
    type: 'object',
    additionalProperties: false,
    properties: {schemaVersion: true, ...mapTables(createTableSchema)},
};

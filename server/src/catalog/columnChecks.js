import {getTableName, sql} from 'drizzle-orm';
import {check} from 'drizzle-orm/pg-core';
import {ID_ARRAY_LITERAL_PATTERN, ID_PATTERN, IMAGE_PATH_PATTERN, MAX_COUNT, MAX_ID_LENGTH, NOT_BLANK_PATTERN} from './fieldFormats.js';

/** The constraint's name is all that PostgreSQL tells an editor, so it states the requirement: `cards_name_is_not_blank`. */
export function checkColumn(column, requirement, condition) {
    return check(`${getTableName(column.table)}_${column.name}_${requirement}`, condition.inlineParams());
}

export function checkPattern(column, requirement, pattern) {
    return checkColumn(column, requirement, sql`${column} ~ ${pattern}`);
}

export function checkId(column) {
    return checkColumn(column, `is_1_to_${MAX_ID_LENGTH}_letters_digits_or_hyphens`, sql`${column} ~ ${ID_PATTERN} AND length(${column}) <= ${MAX_ID_LENGTH}`);
}

export function checkIdArray(column) {
    return checkColumn(column, 'is_array_of_ids', sql`${column}::text ~ ${ID_ARRAY_LITERAL_PATTERN} AND array_position(${column}, NULL) IS NULL`);
}

export function checkNotBlank(column) {
    return checkPattern(column, 'is_not_blank', NOT_BLANK_PATTERN);
}

export function checkImagePath(column) {
    return checkPattern(column, 'is_relative_path', IMAGE_PATH_PATTERN);
}

export function checkCount(column, minimum = 0) {
    return checkColumn(column, `is_${minimum}_to_${MAX_COUNT}`, sql`${column} BETWEEN ${minimum} AND ${MAX_COUNT}`);
}

// Shared by the table constraints and the catalog file's JSON Schema, so each pattern must be valid in PostgreSQL and in JavaScript.

const ID_SOURCE = '[A-Za-z0-9][A-Za-z0-9_-]*';
const PATH_SEGMENT_SOURCE = String.raw`[^/\\:?#%. ][^/\\:?#%]*`;

export const ID_PATTERN = `^${ID_SOURCE}$`;
/** Matches the text form of a PostgreSQL array of ids, such as `{first,second}`. */
export const ID_ARRAY_LITERAL_PATTERN = `^[{](${ID_SOURCE}(,${ID_SOURCE})*)?[}]$`;
export const NOT_BLANK_PATTERN = String.raw`\S`;
export const COLOR_PATTERN = '^#[0-9A-Fa-f]{6}$';
export const EXPORT_CODE_PATTERN = '^[0-9]{8}$';
export const IMAGE_PATH_PATTERN = `^${PATH_SEGMENT_SOURCE}(/${PATH_SEGMENT_SOURCE})*$`;
export const RULES_LINK_PATTERN = `^${ID_SOURCE}(#[^# ]+)?$`;

export const MAX_ID_LENGTH = 100;
/** The upper bound of a threat and of a roster format's counts. */
export const MAX_COUNT = 99;
export const MIN_ERRATA_DATE = '1970-01-01';
export const MAX_ERRATA_DATE = '2199-12-31';

/**
 * @typedef {object} CatalogProblem
 * @property {string} [table] The array name of the row's table. Absent for a top-level field of a file.
 * @property {string} [id] The row's id.
 * @property {number} [index] The row's index in its array, if the row has no usable id.
 * @property {string} field
 * @property {string} message Continues the sentence that `field` starts.
 * @property {boolean} [isWarning] Whether an import proceeds despite the problem.
 */

/** Input that a catalog command rejects. Commands print its message and problems without a stack trace. */
export class CatalogError extends Error {
    /** @param {CatalogProblem[]} problems */
    constructor(message, problems = []) {
        super(message);
        this.name = 'CatalogError';
        this.problems = problems;
    }
}

/** Returns a line such as `cards "tactic-air-cover": threat must be an integer, received "3"`. */
export function formatProblem({table, id, index, field, message}) {
    if (!table) {
        return `${field} ${message}`;
    }
    const rowLabel = id === undefined ? `${table}[${index}]` : `${table} "${id}"`;
    return `${rowLabel}: ${field} ${message}`;
}

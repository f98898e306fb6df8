import escapeRegExp from 'lodash/escapeRegExp';

export function createShareUrl(slug, baseUrl) {
    return `${baseUrl}/r/${slug}`;
}

/**
 * Returns the slug of the first `rollcall://r/SLUG` or `baseUrl/r/SLUG` link in `text`, or null.
 * It ignores what follows the slug, because chat apps append query parameters and punctuation.
 */
export function findShareSlug(text, baseUrl) {
    const linkPattern = new RegExp(`(?:rollcall:/|${escapeRegExp(baseUrl)})/r/([a-z0-9]+)`, 'i');
    return linkPattern.exec(text)?.[1] ?? null;
}

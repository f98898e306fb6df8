const FALLBACK_SLUG = 'section';
const CARD_PREFIX = 'card:';

/** Runs of ASCII, Latin-1 and general punctuation, spaces and symbols. Letters of every script are kept. */
const SEPARATOR_PATTERN = /[^a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:/i;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;

/** Returns the slug of a heading's plain text: "Élan’s {power} Cost" becomes "elans-power-cost". */
function createHeadingSlug(headingText) {
    const slug = headingText
        .normalize('NFD')
        .replace(/[\u0300-\u036f'‘’]/g, '')
        .toLowerCase()
        .replace(SEPARATOR_PATTERN, '-')
        .replace(/^-|-$/g, '');
    return slug || FALLBACK_SLUG;
}

/** Returns one unique slug per heading of a document, in order. Repeats become "cover", "cover-2", "cover-3". */
export function createHeadingSlugs(headingTexts) {
    const usedSlugs = new Set();
    return headingTexts.map((headingText) => {
        const baseSlug = createHeadingSlug(headingText);
        let slug = baseSlug;
        for (let suffix = 2; usedSlugs.has(slug); suffix += 1) {
            slug = `${baseSlug}-${suffix}`;
        }
        usedSlugs.add(slug);
        return slug;
    });
}

/** Markdown parsers percent-encode link targets. Returns null for a malformed escape sequence. */
function decodeTarget(target) {
    try {
        return decodeURIComponent(target);
    } catch {
        return null;
    }
}

/**
 * Parses a Markdown link target or a glossary term's `rulesLink`. It does not check that the target exists.
 *
 * @returns {{type: 'rules', documentId: ?string, headingSlug: ?string} | {type: 'card', cardId: string} | {type: 'external', url: string} | null}
 * `documentId` is null for a link inside the current document. The result is null for an empty target and for any scheme but `https:` and `card:`.
 */
export function parseRulesLink(href) {
    const trimmedHref = href.trim();
    if (HTTPS_URL_PATTERN.test(trimmedHref)) {
        // Android matches URL schemes case-sensitively.
        return {type: 'external', url: trimmedHref.replace(/^https/i, 'https')};
    }

    const target = decodeTarget(trimmedHref);
    if (target?.startsWith(CARD_PREFIX)) {
        const cardId = target.slice(CARD_PREFIX.length);
        return cardId ? {type: 'card', cardId} : null;
    }
    if (!target || target === '#' || SCHEME_PATTERN.test(target)) {
        return null;
    }

    const [documentId, fragment] = target.split('#');
    return {type: 'rules', documentId: documentId || null, headingSlug: fragment ? createHeadingSlug(fragment) : null};
}

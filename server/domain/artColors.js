/** Background colors of drawn art. White text keeps a contrast of 4.5 on each. */
export const ART_COLORS = {
    blue: '#2563d9',
    orange: '#b8541a',
    violet: '#6d3fd1',
    green: '#1f7a45',
    magenta: '#b02a76',
    teal: '#0e7c86',
    red: '#c42b2b',
    gold: '#8f6d0a',
};

export const CRISIS_COLORS = {crisis_secure: ART_COLORS.blue, crisis_extract: ART_COLORS.red};

export const NO_AFFILIATION_COLOR = '#4a5568';

const PALETTE = Object.values(ART_COLORS);

/** Returns the affiliation's own color, else a palette color chosen by a hash of its id. `affiliation` may be undefined. */
export function getAffiliationColor(affiliation) {
    if (!affiliation) {
        return NO_AFFILIATION_COLOR;
    }
    return affiliation.color ?? PALETTE[hashString(affiliation.id) % PALETTE.length];
}

function hashString(text) {
    let hash = 0;
    for (let index = 0; index < text.length; index++) {
        hash = (hash * 31 + text.charCodeAt(index)) % 65521;
    }
    return hash;
}

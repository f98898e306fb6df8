/** Returns a keyword without its parameter: `Immunity [Stun]` gives `Immunity`. */
export function getKeywordBaseName(keyword) {
    return keyword.split('[')[0].trim();
}

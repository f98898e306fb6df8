/** Returns each text of a card with the name of the ability or keyword that it belongs to, if any. */
export function listCardTexts({text, stats}) {
    const keywords = (stats.sides ?? []).flatMap((side) => side.keywords);

    return [
        ...[text, stats.setup, stats.scoring].filter(Boolean).map((unnamedText) => ({name: null, text: unnamedText})),
        ...(stats.abilities ?? []),
        ...keywords.map((keyword) => ({name: keyword, text: keyword})),
    ];
}

export function joinCardTexts(card) {
    return listCardTexts(card)
        .map(({text}) => text)
        .join('\n');
}

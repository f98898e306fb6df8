/** Returns the names of the roster formats that ban the card and of those that restrict it. */
export function getCardRestrictions(catalog, cardId) {
    const getFormatNames = (listName) => catalog.rosterFormats.filter((format) => format[listName].includes(cardId)).map(({name}) => name);

    return {banningFormatNames: getFormatNames('bannedCardIds'), restrictingFormatNames: getFormatNames('restrictedCardIds')};
}

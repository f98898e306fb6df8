/** Returns the alter ego of a character entry whose name another character shares, else null. */
export function getDistinguishingAlterEgo({id, name, row}, catalog) {
    return row.alterEgo && catalog.characters.some((character) => character.name === name && character.id !== id) ? row.alterEgo : null;
}

/** Returns the line below the name of a character, tactic or crisis entry, or a falsy value if it has none. */
export function getCardSubtitle({type, name, threat, row}, t) {
    switch (type) {
        case 'tactic':
            return t('cards:tactic.subtitle');
        case 'crisis':
            return threat !== null && t('cards:crisis.threatLimit', {threat});
        default:
            return row.alterEgo !== name && row.alterEgo;
    }
}

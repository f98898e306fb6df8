import countBy from 'lodash/countBy';
import {memoizeByIdentity} from 'core/memoizeByIdentity';

const countCharactersByName = memoizeByIdentity((characters) => countBy(characters, 'name'));

/** Returns the alter ego of a character entry whose name another character shares, else null. */
export function getDistinguishingAlterEgo({id, name, row}, catalog) {
    // The entry of a retired character is not among those counted.
    const ownCount = catalog.charactersById.has(id) ? 1 : 0;
    return row.alterEgo && countCharactersByName(catalog.characters)[name] > ownCount ? row.alterEgo : null;
}

import {createEntry} from 'core/catalog/entries';
import {indexCustomEntries} from 'core/customCard/customEntries';
import {resolveRoster} from 'core/roster/resolveRoster';
import {createRosterContent} from 'core/roster/rosterContent';

/** Resolves a `GET /r/{slug}` response with the custom cards that it embeds. */
export function resolveSharedRoster({content, customCards}, catalog) {
    return resolveRoster(content, catalog, indexCustomEntries(customCards, catalog));
}

/** Resolves one result of `GET /rosters/public`. It lists characters only, so its `status` is the server's. */
export function resolvePublishedRoster({name, affiliationId, formatId, characters, status}, catalog) {
    const customCharacters = characters.filter((character) => character.custom && character.name !== null);
    const customEntriesById = new Map(customCharacters.map((character) => [character.id, createEntry('character', character)]));
    const content = createRosterContent({name, affiliationId, formatId, characterRefs: characters, catalogVersion: catalog.version});
    return {...resolveRoster(content, catalog, customEntriesById), status};
}

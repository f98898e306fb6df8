import {validateRoster} from '../../domain/rosterValidation.js';
import {getCustomCardIds, indexCustomCards} from './customCardReferences.js';
import {PAGE_SIZE} from './listingSearch.js';
import {getQueryTermGroups} from './searchTerms.js';
import {createUnknownSlugError, parseShareSlug} from './shareSlug.js';

function summarizeCharacter({id, custom}, catalog, customCardsById) {
    const character = custom ? customCardsById.get(id) : (catalog.charactersById.get(id) ?? catalog.retiredCharactersById.get(id));
    return {id, custom, name: character?.name ?? null};
}

function summarizeListing({slug, ownerId, ownerDisplayName, content, updatedAt}, catalog, customCards) {
    const customCardsById = indexCustomCards(customCards.filter((customCard) => customCard.ownerId === ownerId));
    return {
        slug,
        ownerDisplayName,
        name: content.name,
        affiliationId: content.affiliationId,
        formatId: content.formatId,
        characters: content.characterRefs.map((reference) => summarizeCharacter(reference, catalog, customCardsById)),
        status: validateRoster(content, catalog, customCardsById).status,
        updatedAt,
    };
}

/** Reads rosters for anyone, signed in or not. A result identifies its owner by display name only. */
export function createSharedRosterService({sharedRosterRepository, catalogService}) {
    function findCustomCards(rosters) {
        return sharedRosterRepository.findCustomCards(rosters.map(({ownerId, content}) => ({ownerId, ids: getCustomCardIds(content)})));
    }

    return {
        /** Rejects with a 404 if the slug in `pathSegment` is unknown or revoked. */
        async getSharedRoster(pathSegment) {
            const slug = parseShareSlug(pathSegment);
            const roster = slug && (await sharedRosterRepository.findRosterBySlug(slug));
            if (!roster) {
                throw createUnknownSlugError();
            }
            const catalog = await catalogService.getCatalogIndex();
            const customCardsById = indexCustomCards(await findCustomCards([roster]));
            return {
                slug,
                ownerDisplayName: roster.ownerDisplayName,
                content: roster.content,
                customCards: Array.from(customCardsById, ([id, content]) => ({id, content})),
                status: validateRoster(roster.content, catalog, customCardsById).status,
                updatedAt: roster.updatedAt,
            };
        },

        async searchPublishedRosters(query = '', cursor = Number.MAX_SAFE_INTEGER) {
            const catalog = await catalogService.getCatalogIndex();
            const termGroups = getQueryTermGroups(query, catalog);
            const isPunctuationOnly = termGroups.length === 0 && query.trim() !== '';
            const listings = isPunctuationOnly ? [] : await sharedRosterRepository.searchListings({termGroups, beforeId: cursor});
            const page = listings.slice(0, PAGE_SIZE);
            const customCards = await findCustomCards(page);
            return {
                rosters: page.map((listing) => summarizeListing(listing, catalog, customCards)),
                nextCursor: listings.length > PAGE_SIZE ? page.at(-1).listingId : null,
            };
        },
    };
}

import {PUBLISHED_AT} from './catalog';
import {buildCharacterRefs, buildRosterContent} from './roster';

export const SHARE_SLUG = 'aB3dE5fG7h';

/** Builds a `GET /r/{slug}` response. By default its roster holds Stormcaller, then each of `customCards`. */
export function buildSharedRoster({content, customCards = []} = {}) {
    const characterRefs = [...buildCharacterRefs(['stormcaller']), ...customCards.map(({id}) => ({id, custom: true}))];
    return {
        slug: SHARE_SLUG,
        ownerDisplayName: 'Nimble Otter',
        content: buildRosterContent({characterRefs, ...content}),
        customCards,
        status: 'valid',
        updatedAt: PUBLISHED_AT,
    };
}

/** Builds one result of `GET /rosters/public`. */
export function buildPublishedRoster(overrides) {
    return {
        slug: SHARE_SLUG,
        ownerDisplayName: 'Nimble Otter',
        name: 'League night',
        affiliationId: 'skywatch',
        formatId: null,
        characters: [{id: 'stormcaller', custom: false, name: 'Stormcaller'}],
        status: 'valid',
        updatedAt: PUBLISHED_AT,
        ...overrides,
    };
}

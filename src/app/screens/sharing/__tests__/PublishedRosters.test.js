import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {addReportedSlug, hideAuthor} from 'app/store/moderationSlice';
import {setIsOnline} from 'app/store/statusSlice';
import {ApiError} from 'core/api/ApiError';
import {MAX_SEARCH_QUERY_LENGTH} from 'server/domain/limits';
import {buildRosterTables} from 'test/builders/roster';
import {buildPublishedRoster, SHARE_SLUG} from 'test/builders/sharing';
import {createFakeApi} from 'test/fakes/createFakeApi';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {renderWithProviders} from 'test/renderWithProviders';
import {PublishedRosters} from '../published/PublishedRosters';

const UNREACHABLE_ERROR = new ApiError({code: 'unreachable'});
const FIRST_PAGE = buildPage([{}], 7);
const SECOND_PAGE = buildPage([{slug: 'second', name: 'Slow burn'}]);

function buildPage(rosters, nextCursor = null) {
    return {rosters: rosters.map(buildPublishedRoster), nextCursor};
}

/** Each of `responses` answers one request, and an Error among them rejects it. `action` is dispatched before the first request. */
async function renderPublished(responses, action) {
    const queries = [];
    function handleRequest({params: {query}}) {
        const response = responses[queries.length];
        queries.push(query);
        return response instanceof Error ? Promise.reject(response) : response;
    }
    const props = {listRef: createRef(), onOpenRoster: jest.fn()};
    const services = createFakeServices({api: createFakeApi({'GET /rosters/public': handleRequest})});
    const rendered = await renderWithProviders(<></>, {tables: buildRosterTables(), services});
    if (action) {
        rendered.store.dispatch(action);
    }
    await screen.rerenderAsync(<PublishedRosters isFocused {...props} />);
    return {...rendered, props, queries};
}

describe('PublishedRosters', () => {
    it('opens a roster by its slug', async () => {
        const {user, props} = await renderPublished([buildPage([{}])]);

        await user.press(await screen.findByRole('button', {name: /^by Nimble Otter/}));

        expect(props.onOpenRoster).toHaveBeenCalledWith(SHARE_SLUG);
    });

    it('flags a roster that a catalog change made invalid', async () => {
        await renderPublished([buildPage([{status: 'invalid'}])]);

        expect(await screen.findByText('Invalid')).toBeOnTheScreen();
    });

    it('sends one request for a typed query', async () => {
        const {user, queries} = await renderPublished([buildPage([{}]), SECOND_PAGE]);

        await user.type(screen.getByLabelText('Search published rosters'), ' slow  b');
        await screen.findByText('Slow burn');

        expect(queries).toEqual([{q: ''}, {q: 'slow b'}]);
    });

    it('truncates a pasted query to the length that the server accepts', async () => {
        const {user, queries} = await renderPublished([buildPage([{}]), buildPage([])]);

        await user.paste(screen.getByLabelText('Search published rosters'), '🎲'.repeat(500));
        await screen.findByText('No rosters match');

        expect(queries[1].q).toBe('🎲'.repeat(MAX_SEARCH_QUERY_LENGTH));
    });

    it('does not show the previous results for a search that failed', async () => {
        const {user} = await renderPublished([buildPage([{}]), UNREACHABLE_ERROR]);
        await screen.findByText('League night');

        await user.paste(screen.getByLabelText('Search published rosters'), 'slow');

        expect(await screen.findByText('Couldn’t load published rosters')).toBeOnTheScreen();
        expect(screen.queryByText('League night')).toBeNull();
    });

    it('appends the next page when the end of the list is in view', async () => {
        const {queries} = await renderPublished([FIRST_PAGE, SECOND_PAGE]);

        expect(await screen.findByText('Slow burn')).toBeOnTheScreen();
        expect(screen.getByText('League night')).toBeOnTheScreen();
        expect(queries).toEqual([{q: ''}, {q: '', cursor: 7}]);
    });

    it('retries a page that failed', async () => {
        const {user} = await renderPublished([FIRST_PAGE, UNREACHABLE_ERROR, SECOND_PAGE]);

        await user.press(await screen.findByRole('button', {name: /^Couldn’t load more rosters/}));

        expect(await screen.findByText('Slow burn')).toBeOnTheScreen();
    });

    it('keeps the list when the refresh on focus fails', async () => {
        const {props} = await renderPublished([buildPage([{}]), UNREACHABLE_ERROR]);
        await screen.findByText('League night');

        await screen.rerenderAsync(<PublishedRosters isFocused={false} {...props} />);
        await screen.rerenderAsync(<PublishedRosters isFocused {...props} />);

        expect(await screen.findByText('Couldn’t refresh this list.')).toBeOnTheScreen();
        expect(screen.getByText('League night')).toBeOnTheScreen();
    });

    it('says that nothing is published', async () => {
        await renderPublished([buildPage([])]);

        expect(await screen.findByText('Nothing published yet')).toBeOnTheScreen();
    });

    it('names a missing connection as the cause of a failure', async () => {
        const {store} = await renderPublished([UNREACHABLE_ERROR]);

        await act(async () => store.dispatch(setIsOnline(false)));

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });
});

describe('PublishedRosters with hidden rosters', () => {
    const HIDE_ACTION = hideAuthor('Nimble Otter');
    const VISIBLE_ROSTER = {slug: 'visible', name: 'Feral hours', ownerDisplayName: 'Jade Heron'};

    it('omits a reported roster and keeps the others of its author', async () => {
        await renderPublished([buildPage([{}, ...SECOND_PAGE.rosters])], addReportedSlug(SHARE_SLUG));

        expect(await screen.findByText('Slow burn')).toBeOnTheScreen();
        expect(screen.queryByText('League night')).toBeNull();
    });

    it('loads past pages that are entirely hidden', async () => {
        const {queries} = await renderPublished([FIRST_PAGE, buildPage([{slug: 'second'}], 3), buildPage([VISIBLE_ROSTER])], HIDE_ACTION);

        expect(await screen.findByText('Feral hours')).toBeOnTheScreen();
        expect(queries.map(({cursor}) => cursor)).toEqual([undefined, 7, 3]);
    });

    it('loads past hidden pages that follow a visible one', async () => {
        const lastPage = buildPage([{...VISIBLE_ROSTER, slug: 'last', name: 'Last stop'}]);

        await renderPublished([buildPage([VISIBLE_ROSTER], 9), FIRST_PAGE, buildPage([{slug: 'second'}], 3), lastPage], HIDE_ACTION);

        expect(await screen.findByText('Last stop')).toBeOnTheScreen();
    });

    it('retries a page that failed after a hidden one', async () => {
        const {user} = await renderPublished([FIRST_PAGE, UNREACHABLE_ERROR, FIRST_PAGE, buildPage([VISIBLE_ROSTER])], HIDE_ACTION);
        await screen.findByText('Couldn’t load published rosters');

        await user.press(screen.getByRole('button', {name: 'Retry'}));

        expect(await screen.findByText('Feral hours')).toBeOnTheScreen();
    });

    it('says that every roster is hidden instead of that nothing is published', async () => {
        await renderPublished([FIRST_PAGE, SECOND_PAGE], HIDE_ACTION);

        expect(await screen.findByText(/^Every published roster is/)).toBeOnTheScreen();
    });

    it("shows an author's rosters again after Unhide", async () => {
        const {user} = await renderPublished([buildPage([{}, VISIBLE_ROSTER])], HIDE_ACTION);

        await user.press(await screen.findByRole('button', {name: /^1 hidden author/}));
        await user.press(await screen.findByRole('button', {name: 'Unhide Nimble Otter'}));

        expect(await screen.findByText('League night')).toBeOnTheScreen();
    });
});

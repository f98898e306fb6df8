import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';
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

/** Each of `responses` answers one request, and an Error among them rejects it. */
async function renderPublished(responses) {
    const queries = [];
    function handleRequest({params: {query}}) {
        const response = responses[queries.length];
        queries.push(query);
        return response instanceof Error ? Promise.reject(response) : response;
    }
    const props = {listRef: createRef(), onOpenRoster: jest.fn()};
    const services = createFakeServices({api: createFakeApi({'GET /rosters/public': handleRequest})});
    const rendered = await renderWithProviders(<PublishedRosters isFocused {...props} />, {tables: buildRosterTables(), services});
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

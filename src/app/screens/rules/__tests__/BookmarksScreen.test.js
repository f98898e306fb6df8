import {act, screen} from '@testing-library/react-native';
import {addBookmark} from 'app/store/readingSlice';
import {buildRulesDoc} from 'test/builders/catalog';
import {renderWithProviders} from 'test/renderWithProviders';
import {BookmarksScreen} from '../bookmarks/BookmarksScreen';

async function renderCoverBookmark(bodyMarkdown) {
    const onOpenRule = jest.fn();
    const tables = {rulesDocs: [buildRulesDoc({title: 'Attacks', bodyMarkdown})]};
    const {store, user} = await renderWithProviders(<BookmarksScreen onOpenRule={onOpenRule} />, {tables});
    await act(() => store.dispatch(addBookmark({documentId: 'attacks', headingSlug: 'cover', headingText: 'Cover'})));
    return {user, onOpenRule};
}

it.each([
    ['its heading', '## Cover', 'cover'],
    ['its chapter when the heading was removed', '## Targets', null],
])('opens a bookmark at %s', async (_target, bodyMarkdown, headingSlug) => {
    const {user, onOpenRule} = await renderCoverBookmark(bodyMarkdown);

    await user.press(screen.getByText('Attacks › Cover'));

    expect(onOpenRule).toHaveBeenCalledWith({documentId: 'attacks', headingSlug});
});

it('shows the empty state once the last bookmark is removed', async () => {
    const {user} = await renderCoverBookmark('## Targets');

    await user.press(screen.getByRole('button', {name: 'Remove bookmark Cover'}));

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

it('restores a removed bookmark with Undo', async () => {
    const {user} = await renderCoverBookmark('## Cover');
    await user.press(screen.getByRole('button', {name: 'Remove bookmark Cover'}));

    await user.press(screen.getByRole('button', {name: 'Undo'}));

    expect(screen.getByText('Attacks › Cover')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {markdownRenderer} from '../markdown/markdownRenderer';
import {renderReader} from './renderReader';

const getFindField = () => screen.getByPlaceholderText('Find in page');

it('highlights every match', async () => {
    const {user} = await renderReader('Cover one.\n\n- cover two\n- COVER three');

    await user.type(getFindField(), 'cover');

    expect(screen.getAllByTestId(/match$/)).toHaveLength(3);
});

it('wraps from the first match to the last', async () => {
    const {user} = await renderReader('Cover one.\n\nCOVER two.');
    await user.type(getFindField(), 'cover');

    await user.press(screen.getByRole('button', {name: 'Previous match'}));

    expect(screen.getByTestId('current-match')).toHaveTextContent('COVER');
});

it('says when nothing matches', async () => {
    const {user} = await renderReader('Cover.');

    await user.type(getFindField(), 'zz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('starts at the match in the section that a search result opened', async () => {
    await renderReader('## Targets\n\nA kiosk.\n\n## Cover\n\nA kiosk.', {headingSlug: 'cover', queryText: 'kiosk'});

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it.each([
    ['narrows the matches', 'e', ['Cover.', 'A cove.', 'Covalent.']],
    ['leaves the matches as they are', ' ', []],
])('re-renders only the changed blocks on a keystroke that %s', async (_effect, character, expectedTexts) => {
    const {user} = await renderReader('## Terrain\n\nCover.\n\nRoll dice.\n\nA cove.\n\nCovalent.');
    await user.type(getFindField(), 'cov');
    const renderSpy = jest.spyOn(markdownRenderer, 'render');

    await user.type(getFindField(), character);

    const renderedTexts = renderSpy.mock.calls.map(([[node]]) => node.text);
    renderSpy.mockRestore();
    expect(renderedTexts).toEqual(expectedTexts);
});

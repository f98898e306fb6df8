import {act, screen, within} from '@testing-library/react-native';
import {Linking, StyleSheet} from 'react-native';
import {setCatalogSnapshot} from 'app/store/catalogSlice';
import {selectBookmarks} from 'app/store/readingSlice';
import {selectLastReading} from 'app/store/rulesSelectors';
import {buildCatalogUpdate, buildRulesDoc} from 'test/builders/catalog';
import {renderReader} from './renderReader';

const getButton = (name) => screen.getByRole('button', {name});

describe('content', () => {
    it('numbers a main heading by its chapter', async () => {
        await renderReader('## Targets\n\n## Cover');

        expect(screen.getByText('Section 1.2')).toBeOnTheScreen();
    });

    it('labels a quote as an example unless it has its own label', async () => {
        await renderReader('> She rolls two dice.\n\nText.\n\n> **Tip:** Spread out.');

        expect(screen.getAllByText(/^(Example|Tip)$/)).toHaveLength(2);
    });

    it('reads a symbol as its word', async () => {
        await renderReader('Spend {power} now.');

        expect(screen.getByLabelText('Spend power now.')).toBeOnTheScreen();
    });

    it.each([
        ['a nested list', '1. Roll\n   - Marker'],
        ['a table', '| Face |\n|---|\n| Marker |'],
        ['an image caption', '![Marker](range.jpg)'],
        ['a code block', '---\n\n```\nMarker\n```'],
        ['a heading inside a quote', '> ### Marker'],
        ['pasted HTML', '<div onclick="run()"><font>Marker</font></div>'],
    ])('shows the text of %s', async (_node, bodyMarkdown) => {
        await renderReader(bodyMarkdown);

        expect(screen.getByText('Marker')).toBeOnTheScreen();
    });

    it('explains a document without text', async () => {
        await renderReader('');

        expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    });

    it('explains a document that an update removes', async () => {
        const {store} = await renderReader('Text.');

        await act(() => store.dispatch(setCatalogSnapshot(buildCatalogUpdate())));

        expect(screen.getByText('No longer in the rules')).toBeOnTheScreen();
    });

    it('follows an update that shortens the open document', async () => {
        const {store} = await renderReader('One.\n\n## Cover\n\nA kiosk.', {headingSlug: 'cover', queryText: 'kiosk'});

        await act(() => store.dispatch(setCatalogSnapshot(buildCatalogUpdate({rulesDocs: [buildRulesDoc({title: 'Attacks', bodyMarkdown: 'Rewritten.'})]}))));

        expect(screen.getByText('Rewritten.')).toBeOnTheScreen();
    });
});

describe('links', () => {
    it('opens the definition of a term', async () => {
        const {user} = await renderReader('It gains Shock.');

        await user.press(screen.getByRole('link', {name: 'Shock'}));

        expect(screen.getByText('One fewer attack die.')).toBeOnTheScreen();
    });

    it('opens a heading of another chapter', async () => {
        const {user, onOpenRule} = await renderReader('[Climb](movement#climb)');

        await user.press(screen.getByRole('link'));

        expect(onOpenRule).toHaveBeenCalledWith({documentId: 'movement', headingSlug: 'climb'});
    });

    it('opens a card', async () => {
        const {user, onOpenCard} = await renderReader('[Air Cover](card:tactic-air-cover)');

        await user.press(screen.getByRole('link'));

        expect(onOpenCard).toHaveBeenCalledWith('tactic-air-cover');
    });

    it('hands an https link to the system', async () => {
        Linking.openURL.mockResolvedValueOnce();
        const {user} = await renderReader('[FAQ](https://example.com/faq)');

        await user.press(screen.getByRole('link'));

        expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/faq');
    });

    it('says so when the system cannot open a link', async () => {
        Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
        const {user} = await renderReader('[FAQ](https://example.com/faq)');

        await user.press(screen.getByRole('link'));

        expect(screen.getByText('No app on this phone can open that link.')).toBeOnTheScreen();
    });

    it('shows broken and unsafe links as plain text', async () => {
        await renderReader('[One](missing) [two](http://example.com) [three](javascript:run())');

        expect(screen.getByText('One two three')).toBeOnTheScreen();
        expect(screen.queryByRole('link')).toBeNull();
    });

    it('opens the next chapter at its start', async () => {
        const {user, onOpenAdjacentRule} = await renderReader('Text.');

        await user.press(getButton(/Next: Movement/));

        expect(onOpenAdjacentRule).toHaveBeenCalledWith({documentId: 'movement', headingSlug: null});
    });
});

describe('reading tools', () => {
    it('marks the current heading in the contents', async () => {
        const {user} = await renderReader('## Targets\n\n## Cover', {headingSlug: 'cover'});

        await user.press(getButton('Contents'));

        expect(within(getButton('Cover, Reading')).getByText('Reading')).toBeOnTheScreen();
    });

    it('bookmarks a heading', async () => {
        const {user, store} = await renderReader('## Targets\n\n## Cover');

        await user.press(getButton('Bookmark Cover'));

        expect(selectBookmarks(store.getState())).toEqual([{documentId: 'attacks', headingSlug: 'cover', headingText: 'Cover'}]);
    });

    it('changes the size of the text', async () => {
        const getFontSize = () => StyleSheet.flatten(screen.getByText('Roll dice.', {includeHiddenElements: true}).props.style).fontSize;
        const {user} = await renderReader('Roll dice.');
        const initialFontSize = getFontSize();
        await user.press(getButton('Text size'));

        await user.press(getButton('Decrease text size'));

        expect(getFontSize()).toBeLessThan(initialFontSize);
    });

    it('offers a chapter for continued reading', async () => {
        const {store} = await renderReader('## Targets\n\n## Cover', {headingSlug: 'cover'});

        expect(selectLastReading(store.getState())).toMatchObject({location: {headingText: 'Cover'}, progress: 0.5});
    });

    it('does not offer a cheatsheet for continued reading', async () => {
        const {store} = await renderReader('Text.', {kind: 'cheatsheet'});

        expect(selectLastReading(store.getState())).toBeNull();
    });
});

describe('keeping the screen on', () => {
    async function renderAwakeCheatsheet() {
        const rendered = await renderReader('1. **Roll** Dice.', {kind: 'cheatsheet'});
        await rendered.user.press(screen.getByRole('switch', {name: 'Keep screen on'}));
        return rendered;
    }

    it('starts when the player asks', async () => {
        const {services} = await renderAwakeCheatsheet();

        expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    });

    it('stops when another screen covers the cheatsheet', async () => {
        const {services, blurScreen} = await renderAwakeCheatsheet();

        await blurScreen();

        expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
    });
});

import {act, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from 'app/hooks/useDoubleTapGuard';
import {renderWithProviders} from 'test/renderWithProviders';
import {Sheet} from '../Sheet';
import {SHEET_ANIMATION_DURATION_MS} from '../SheetPanel';
import {Text} from '../Text';

function TermScreen({term, onClose}) {
    return (
        <>
            <Text>Card text</Text>
            <Sheet isOpen={term !== null} title="Glossary" onClose={onClose}>
                <Text>{term}</Text>
            </Sheet>
        </>
    );
}

describe('Sheet', () => {
    it('calls onClose when its backdrop is pressed', async () => {
        const onClose = jest.fn();
        const {user} = await renderWithProviders(<TermScreen term="Shock" onClose={onClose} />);
        await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));

        await user.press(screen.getByRole('button', {name: 'Close'}));

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('stays open when the second tap of a double tap hits its backdrop', async () => {
        const onClose = jest.fn();
        const {user} = await renderWithProviders(<TermScreen term={null} onClose={onClose} />);
        await screen.rerenderAsync(<TermScreen term="Shock" onClose={onClose} />);

        await user.press(screen.getByRole('button', {name: 'Close'}));

        expect(onClose).not.toHaveBeenCalled();
    });

    it('hides the screen behind it from screen readers', async () => {
        await renderWithProviders(<TermScreen term="Shock" />);

        expect(screen.queryByText('Card text')).not.toBeOnTheScreen();
    });

    it('keeps its last content while it slides out', async () => {
        await renderWithProviders(<TermScreen term="Shock" />);

        await screen.rerenderAsync(<TermScreen term={null} />);

        expect(screen.getByText('Shock', {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it('unmounts after it has slid out', async () => {
        await renderWithProviders(<TermScreen term="Shock" />);

        await screen.rerenderAsync(<TermScreen term={null} />);
        await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_DURATION_MS));

        expect(screen.queryByText('Shock', {includeHiddenElements: true})).not.toBeOnTheScreen();
    });
});

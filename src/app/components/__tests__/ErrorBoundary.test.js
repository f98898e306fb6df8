import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '../ErrorBoundary';

describe('ErrorBoundary', () => {
    const error = new Error('render failed');
    const onError = jest.fn();
    let isFailing;

    function Content() {
        if (isFailing) {
            throw error;
        }
        return <Text>Content</Text>;
    }

    beforeEach(() => {
        jest.spyOn(console, 'error').mockImplementation();
        isFailing = true;
        render(
            <ErrorBoundary onError={onError} renderFallback={(resetError) => <Text onPress={resetError}>Retry</Text>}>
                <Content />
            </ErrorBoundary>,
        );
    });

    it('reports a render error', () => {
        expect(onError).toHaveBeenCalledWith(error);
    });

    it('renders its children again after a reset', async () => {
        isFailing = false;

        await userEvent.press(screen.getByText('Retry'));

        expect(screen.getByText('Content')).toBeOnTheScreen();
    });
});

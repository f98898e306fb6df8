import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'app/components/Text';
import {DOUBLE_TAP_TIMEOUT_MS} from 'app/hooks/useDoubleTapGuard';
import {renderWithProviders} from 'test/renderWithProviders';
import {StackNavigator} from '../StackNavigator';

const RouteName = ({route}) => <Text>{route.name}</Text>;
const ROUTES = ['List', 'Detail'].map((name) => ({name, component: RouteName}));

const queryBlocker = () => screen.queryByTestId('double-tap-blocker');
const waitForTimeout = () => act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));

async function renderStack() {
    const navigationRef = createNavigationContainerRef();
    await renderWithProviders(
        <NavigationContainer ref={navigationRef}>
            <StackNavigator routes={ROUTES} />
        </NavigationContainer>,
    );
    return {pushDetail: () => act(async () => navigationRef.navigate('Detail')), popDetail: () => act(async () => navigationRef.goBack())};
}

describe('DoubleTapBlocker', () => {
    it('does not cover the first screen of a stack', async () => {
        await renderStack();

        expect(queryBlocker()).not.toBeOnTheScreen();
    });

    it('covers a pushed screen until the timeout', async () => {
        const {pushDetail} = await renderStack();

        await pushDetail();
        expect(queryBlocker()).toBeOnTheScreen();
        await waitForTimeout();

        expect(queryBlocker()).not.toBeOnTheScreen();
    });

    it('covers the screen below a popped one until the transition ends', async () => {
        const {pushDetail, popDetail} = await renderStack();
        await pushDetail();
        await waitForTimeout();

        await popDetail();
        expect(queryBlocker()).toBeOnTheScreen();
        fireEvent(screen.getByText('List'), 'appear');

        expect(queryBlocker()).not.toBeOnTheScreen();
    });
});

import {act, renderAsync, userEvent} from '@testing-library/react-native';
import {AppProviders} from 'app/providers/AppProviders';
import {RootProviders} from 'app/providers/RootProviders';
import {createTestStore} from './createTestStore';

/** By default `userEvent` advances timers outside `act`, so React renders their updates in real time, possibly after the action has resolved. */
function advanceTimers(durationMs) {
    act(() => jest.advanceTimersByTime(durationMs));
}

/** Renders `element` inside the app's providers. `storeOptions` are those of `createTestStore`. */
export async function renderWithProviders(element, storeOptions) {
    const {store, services} = await createTestStore(storeOptions);

    function Providers({children}) {
        return (
            <RootProviders>
                <AppProviders services={services} store={store}>
                    {children}
                </AppProviders>
            </RootProviders>
        );
    }

    await renderAsync(element, {wrapper: Providers});
    return {store, services, user: userEvent.setup({advanceTimers})};
}

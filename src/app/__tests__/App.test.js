import {act, renderAsync, screen, userEvent} from '@testing-library/react-native';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {App} from '../App';

const countCatalogRequests = ({api}) => api.request.mock.calls.filter(([, path]) => path === '/catalog').length;

describe('App', () => {
    it('starts after Retry when the first storage read fails', async () => {
        const services = createFakeServices();
        jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('disk error'));
        await renderAsync(<App services={services} />);
        await screen.findByText('Couldn’t open your saved data');

        await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

        expect(await screen.findByRole('tab', {name: 'Rosters'})).toBeOnTheScreen();
    });

    it('syncs the catalog again when it returns to the foreground', async () => {
        const services = createFakeServices();
        await renderAsync(<App services={services} />);

        await act(async () => services.appLifecycle.emit(true));

        expect(countCatalogRequests(services)).toBe(2);
    });

    it('syncs the catalog again when it reconnects', async () => {
        const services = createFakeServices();
        await renderAsync(<App services={services} />);

        await act(async () => services.network.emit(false));
        await act(async () => services.network.emit(true));

        expect(countCatalogRequests(services)).toBe(2);
    });
});

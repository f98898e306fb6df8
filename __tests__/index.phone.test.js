import 'test/setUpAppTests';
import {act, renderAsync, screen, userEvent} from '@testing-library/react-native';
import {AppRegistry, Linking, NativeModules} from 'react-native';
import {buildAffiliation, buildBoxSet, buildCatalogUpdate, buildCharacter, buildRulesDoc, buildStatCard} from 'test/builders/catalog';

const {FastImageViewModule, Networking, RNAsyncStorage} = NativeModules;

const CATALOG_UPDATE = buildCatalogUpdate({
    affiliations: [buildAffiliation()],
    boxSets: [buildBoxSet({name: 'Core Set'})],
    cards: [buildStatCard({name: 'Stormcaller', imagePath: 'stormcaller.png'})],
    characters: [buildCharacter({name: 'Stormcaller'})],
    rulesDocs: [buildRulesDoc({title: 'Attacks'})],
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [componentName, getRootComponent] = registerComponent.mock.lastCall;

async function launchApp() {
    const Root = getRootComponent();
    await renderAsync(<Root />);
    await act(() => jest.advanceTimersByTimeAsync(100));
}

function emitLink(url) {
    return act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url})));
}

beforeEach(async () => {
    await RNAsyncStorage.clearStorage();
    Networking.getResponseBody.mockImplementation(({url}) => (url.startsWith('http://localhost:3000/catalog') ? CATALOG_UPDATE : undefined));
});

describe('the phone entry point', () => {
    it('registers the component that MainActivity and SceneDelegate start', () => {
        expect(componentName).toBe('Rollcall');
    });

    it('shows each tab without an error or a warning', async () => {
        const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
        const expectedTextsByTab = {Catalog: 'Stormcaller', Rosters: 'No rosters yet', Collection: 'Core Set', Rules: 'Attacks', Account: 'Rollcall 1.2.3'};
        await launchApp();

        for (const [tabName, expectedText] of Object.entries(expectedTextsByTab)) {
            await userEvent.press(screen.getByRole('tab', {name: tabName}));
            expect(await screen.findByText(expectedText)).toBeOnTheScreen();
        }

        expect(logSpies.flatMap((logSpy) => logSpy.mock.calls)).toEqual([]);
    });

    it('shows the stored catalog after an offline restart', async () => {
        await launchApp();
        await screen.findByText('Stormcaller');
        await act(() => jest.advanceTimersByTimeAsync(100));
        await screen.unmountAsync();
        Networking.getResponseBody.mockReturnValue(undefined);

        await launchApp();

        expect(await screen.findByText('Stormcaller')).toBeOnTheScreen();
    });

    it('fills the native image cache after the first download', async () => {
        await launchApp();
        await screen.findByText('Stormcaller');

        expect(FastImageViewModule.preload).toHaveBeenCalledWith([{uri: 'http://localhost:3000/images/stormcaller.png', priority: 'low'}]);
    });

    it('opens the Roster Viewer for an incoming link', async () => {
        await launchApp();

        await emitLink('rollcall://r/abcd1234');

        expect(await screen.findByText('Couldn’t load this roster')).toBeOnTheScreen();
        expect(Networking.getResponseBody).toHaveBeenCalledWith(expect.objectContaining({url: 'http://localhost:3000/r/abcd1234'}));
    });

    it('opens the initial link of an activity that starts in a running process', async () => {
        await launchApp();
        await screen.unmountAsync();
        Linking.getInitialURL.mockResolvedValueOnce('rollcall://r/abcd1234');

        await launchApp();

        expect(await screen.findByText('Couldn’t load this roster')).toBeOnTheScreen();
    });
});

import {AppState} from 'react-native';
import {appLifecycle} from '../appLifecycle';

describe('appLifecycle', () => {
    it.each([
        ['active', true],
        ['inactive', false],
        ['background', false],
    ])('reports the state %s as isActive %s', (appState, expectedIsActive) => {
        const listener = jest.fn();
        appLifecycle.subscribe(listener);
        const [, emitAppState] = AppState.addEventListener.mock.lastCall;

        emitAppState(appState);

        expect(listener).toHaveBeenCalledWith(expectedIsActive);
    });
});

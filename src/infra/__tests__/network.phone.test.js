import {setImmediate as flushPromises} from 'node:timers/promises';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {network} from '../network';

const listener = jest.fn();
let unsubscribe;

function emitNetworkState(state) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
    unsubscribe = network.subscribe(listener);
    await flushPromises();
});

afterEach(() => unsubscribe());

describe('network', () => {
    it('reports the current state to a new subscriber', () => {
        expect(listener).toHaveBeenLastCalledWith(true);
    });

    it.each([
        ['no connection', false, {type: 'none', isConnected: false}],
        ['an unknown state', true, {type: 'unknown', isConnected: false}],
        ['Wi-Fi that the system has not validated', true, {type: 'wifi', isConnected: true, isInternetReachable: false}],
    ])('reports %s as isOnline %s', (_description, expectedIsOnline, state) => {
        listener.mockClear();

        emitNetworkState(state);

        expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
    });

    it('sends no reachability request', async () => {
        emitNetworkState({type: 'cellular', isConnected: true});
        await flushPromises();

        expect(NativeModules.Networking.getResponseBody).not.toHaveBeenCalled();
    });
});

import {setImmediate as flushPromises} from 'node:timers/promises';
import {Linking} from 'react-native';
import {createIncomingLinks} from '../incomingLinks';

const SHARE_URL = 'rollcall://r/abcd1234';

async function addListener(incomingLinks) {
    const listener = jest.fn();
    incomingLinks.subscribe(listener);
    await flushPromises();
    return listener;
}

beforeEach(() => {
    Linking.getInitialURL.mockResolvedValue(null);
});

describe('createIncomingLinks', () => {
    it('reports nothing after a launch without a link', async () => {
        expect(await addListener(createIncomingLinks())).not.toHaveBeenCalled();
    });

    it('reports the initial link to the first subscriber only', async () => {
        Linking.getInitialURL.mockResolvedValue(SHARE_URL);
        const incomingLinks = createIncomingLinks();

        expect(await addListener(incomingLinks)).toHaveBeenCalledWith(SHARE_URL);
        expect(await addListener(incomingLinks)).not.toHaveBeenCalled();
    });

    it('reports a link that arrives while the app runs', async () => {
        const listener = await addListener(createIncomingLinks());
        const [, emitLink] = Linking.addEventListener.mock.lastCall;

        emitLink({url: SHARE_URL});

        expect(listener).toHaveBeenCalledWith(SHARE_URL);
    });
});

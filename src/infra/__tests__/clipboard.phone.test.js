import {NativeModules} from 'react-native';
import {clipboard} from '../clipboard';

const {RNCClipboard} = NativeModules;

describe('clipboard', () => {
    it('reads text', async () => {
        RNCClipboard.getString.mockResolvedValueOnce('Stormcaller');

        expect(await clipboard.getText()).toBe('Stormcaller');
    });

    it('reads an Android clip without text as an empty string', async () => {
        RNCClipboard.getString.mockResolvedValueOnce('null');

        expect(await clipboard.getText()).toBe('');
    });

    it('writes text', async () => {
        await clipboard.setText('Stormcaller');

        expect(RNCClipboard.setString).toHaveBeenCalledWith('Stormcaller');
    });
});

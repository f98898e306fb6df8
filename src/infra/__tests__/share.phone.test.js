import {NativeModules} from 'react-native';
import {share} from '../share';

const {RNShare} = NativeModules;
const CONTENT = {title: 'League night', message: 'Stormcaller'};

describe('share', () => {
    it('passes the title as the subject of an email too', async () => {
        await share.shareText(CONTENT);

        expect(RNShare.open).toHaveBeenCalledWith(expect.objectContaining({...CONTENT, subject: 'League night'}));
    });

    it('resolves when the share sheet is dismissed', async () => {
        RNShare.open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

        await expect(share.shareText(CONTENT)).resolves.toBeUndefined();
    });

    it('rejects when the share sheet cannot open', async () => {
        RNShare.open.mockRejectedValueOnce(new Error('not_available'));

        await expect(share.shareText(CONTENT)).rejects.toThrow('not_available');
    });
});

import {fireEventAsync, screen} from '@testing-library/react-native';
import {renderReader} from './renderReader';

const getImage = () => screen.UNSAFE_getByType('Image');
const loadImage = () => fireEventAsync(getImage(), 'load', {nativeEvent: {width: 1200, height: 600}});

describe('a diagram in the reader', () => {
    it('opens in the image viewer', async () => {
        const {user} = await renderReader('![Range tools](range.jpg)');
        await loadImage();

        await user.press(screen.getByRole('button', {name: 'Enlarge diagram'}));

        expect(screen.getByRole('img', {name: 'Range tools'})).toBeOnTheScreen();
    });

    it('is named after its document when it has no caption', async () => {
        const {user} = await renderReader('![](range.jpg)');
        await loadImage();

        await user.press(screen.getByRole('button', {name: 'Enlarge diagram'}));

        expect(screen.getByRole('img', {name: 'Image of Attacks'})).toBeOnTheScreen();
    });

    it('is not a control after its image fails to load', async () => {
        await renderReader('![Range tools](missing.jpg)');

        await fireEventAsync(getImage(), 'error');

        expect(screen.queryByRole('button', {name: 'Enlarge diagram'})).not.toBeOnTheScreen();
    });
});

import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderWithProviders} from 'test/renderWithProviders';
import {PrivacyScreen} from '../about/PrivacyScreen';

async function pressPolicyLink() {
    const {user} = await renderWithProviders(<PrivacyScreen />);
    await user.press(screen.getByRole('link', {name: 'Read the full policy'}));
}

it("opens the server's privacy policy", async () => {
    Linking.openURL.mockResolvedValueOnce();

    await pressPolicyLink();

    expect(Linking.openURL).toHaveBeenCalledWith('https://rollcall.test/privacy');
});

it('shows the URL when the system cannot open it', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

    await pressPolicyLink();

    expect(screen.getByText('Couldn’t open https://rollcall.test/privacy')).toBeOnTheScreen();
});

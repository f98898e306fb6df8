import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
    async getText() {
        const text = await Clipboard.getString();
        // For a clip without text, such as an image, the Android module converts null to a string.
        return text === 'null' ? '' : text;
    },
    setText: async (text) => Clipboard.setString(text),
};

import Share from 'react-native-share';

export const share = {
    async shareText({title, message}) {
        await Share.open({title, subject: title, message, failOnCancel: false});
    },
};

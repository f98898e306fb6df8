/** Third-party work by section of the Credits screen. */
export const CREDITS = {
    art: [
        {name: 'Barlow', author: 'The Barlow Project Authors', license: 'SIL OFL 1.1', url: 'https://github.com/jpt/barlow'},
        {name: 'Lucide', author: 'Lucide contributors', license: 'ISC License', url: 'https://lucide.dev'},
        {name: 'Game-icons.net', author: 'Lorc, Delapouite and contributors', license: 'CC BY 3.0', url: 'https://game-icons.net'},
    ],
    software: [
        {name: 'React Native', author: 'Meta and contributors', license: 'MIT License', url: 'https://reactnative.dev'},
        {name: 'React Navigation', author: 'React Navigation contributors', license: 'MIT License', url: 'https://reactnavigation.org'},
        {name: 'Reanimated', author: 'Software Mansion', license: 'MIT License', url: 'https://github.com/software-mansion/react-native-reanimated'},
        {name: 'Redux Toolkit', author: 'Mark Erikson and contributors', license: 'MIT License', url: 'https://redux-toolkit.js.org'},
        {name: 'FlashList', author: 'Shopify', license: 'MIT License', url: 'https://shopify.github.io/flash-list'},
    ],
};

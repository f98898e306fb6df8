import FastImage from '@d11/react-native-fast-image';

export const images = {
    Image: FastImage,
    prefetchImages: (urls) => FastImage.preload(urls.map((uri) => ({uri, priority: FastImage.priority.low}))),
};

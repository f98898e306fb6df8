import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

/** The browser's Cache Storage stands in for the phone's disk cache. */
async function fetchThroughCache(url) {
    const cache = await caches.open('images');
    if (!(await cache.match(url))) {
        await cache.add(url);
    }
    return cache.match(url);
}

const loadObjectUrl = memoize(async (url) => {
    const response = await fetchThroughCache(url);
    return URL.createObjectURL(await response.blob());
});

/** Has the props of FastImage that the app uses. */
function CachedImage({source: {uri}, resizeMode, onLoad, onError, style}) {
    const [image, setImage] = useState(null);
    const handleError = useEffectEvent(() => onError?.());

    useEffect(() => {
        let isCurrent = true;
        loadObjectUrl(uri).then(
            (objectUrl) => isCurrent && setImage({uri, objectUrl}),
            () => {
                loadObjectUrl.cache.delete(uri);
                handleError();
            },
        );
        return () => {
            isCurrent = false;
        };
    }, [uri]);

    const handleLoad = ({target}) => onLoad?.({nativeEvent: {width: target.naturalWidth, height: target.naturalHeight}});
    const imageStyle = {width: '100%', height: '100%', objectFit: resizeMode};

    return <View style={style}>{image?.uri === uri && <img alt="" draggable={false} src={image.objectUrl} onLoad={handleLoad} style={imageStyle} />}</View>;
}

export const images = {
    Image: CachedImage,
    async prefetchImages(urls) {
        for (const url of urls) {
            await fetchThroughCache(url).catch(noop);
        }
    },
};

import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from 'app/providers/ServicesContext';
import {selectIsOnline} from 'app/store/statusSlice';

/** Fills its parent with the image at `imagePath`. `placeholder` shows when there is no image, while it loads and after it fails. */
export function CatalogImage({imagePath, placeholder, resizeMode = 'cover', onLoad}) {
    const {api, images} = useServices();
    const isOnline = useSelector(selectIsOnline);
    const [loadedPath, setLoadedPath] = useState(null);
    const [failedPath, setFailedPath] = useState(null);

    if (!imagePath) {
        return placeholder;
    }

    function handleLoad({nativeEvent: {width, height}}) {
        setLoadedPath(imagePath);
        onLoad?.({width, height});
    }

    // A new key remounts the image, so one that failed loads again when the connection changes.
    const imageKey = failedPath === imagePath ? `retry-${isOnline}` : 'initial';

    return (
        <>
            {loadedPath !== imagePath && placeholder}
            <images.Image
                key={imageKey}
                source={{uri: api.getImageUrl(imagePath)}}
                resizeMode={resizeMode}
                onLoad={handleLoad}
                onError={() => setFailedPath(imagePath)}
                style={StyleSheet.absoluteFill}
            />
        </>
    );
}

import {selectCatalogSnapshot} from 'app/store/catalogSlice';
import {selectPrefetchedVersionToken, setPrefetchedVersionToken} from 'app/store/statusSlice';
import {listImagePaths} from 'core/catalog/listImagePaths';

/**
 * Fills the disk cache, so that images show offline. The cache skips what it holds and reports no failures,
 * so every image is requested once a launch and catalog version, which also retries those that a bad connection dropped.
 */
export const prefetchCatalogImages =
    () =>
    (dispatch, getState, {services: {api, images}}) => {
        const snapshot = selectCatalogSnapshot(getState());
        if (snapshot.versionToken !== selectPrefetchedVersionToken(getState())) {
            images.prefetchImages(listImagePaths(snapshot).map(api.getImageUrl));
            dispatch(setPrefetchedVersionToken(snapshot.versionToken));
        }
    };

import {useWindowDimensions} from 'react-native';
import {useContentWidth} from './useContentWidth';

/** Returns the width on either side of a screen's content column, which is 0 on an upright phone. */
export function useGutterWidth() {
    return (useWindowDimensions().width - useContentWidth()) / 2;
}

import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH} from 'app/theme/tokens';

/** Returns the width of a screen's content column, margins included. */
export function useContentWidth() {
    const {width} = useWindowDimensions();
    const {left, right} = useSafeAreaInsets();
    return Math.min(width - 2 * Math.max(left, right), MAX_CONTENT_WIDTH);
}

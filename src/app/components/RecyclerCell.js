import {useFlashListContext} from '@shopify/flash-list';
import {View} from 'react-native';

/** The cell of a RecyclerList. A layout event can arrive after a keystroke has removed `index` from the list, and FlashList 2.3 throws on it. */
export function RecyclerCell({index, onLayout, ...viewProps}) {
    const listContext = useFlashListContext();

    function handleLayout(event) {
        if (listContext.getRef()?.getLayout(index)) {
            onLayout(event);
        }
    }

    return <View {...viewProps} onLayout={handleLayout} />;
}

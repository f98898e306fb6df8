import {FlashList} from '@shopify/flash-list';
import {Keyboard} from 'react-native';
import {RecyclerCell} from './RecyclerCell';

const NO_SCROLL_ANCHORING = {disabled: true};

/**
 * The app's virtualized list. Its `data` may shrink at any time, and a drag closes the keyboard.
 * With `isScrollAnchored` it keeps the first visible row in place, which would hide rows that a search or an edit moves to the top.
 */
export function RecyclerList({isScrollAnchored = false, ...flashListProps}) {
    return (
        <FlashList
            CellRendererComponent={RecyclerCell}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={isScrollAnchored ? undefined : NO_SCROLL_ANCHORING}
            onScrollBeginDrag={Keyboard.dismiss}
            {...flashListProps}
        />
    );
}

import {FlashList} from '@shopify/flash-list';
import {RecyclerCell} from './RecyclerCell';

/** A FlashList whose `data` may shrink at any time. Use it instead of FlashList. */
export function RecyclerList(flashListProps) {
    return <FlashList CellRendererComponent={RecyclerCell} {...flashListProps} />;
}

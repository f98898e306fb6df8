import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {CollectionScreen} from 'app/screens/collection/CollectionScreen';
import {useLinks} from '../../useLinks';

export function CollectionTab() {
    const links = useLinks();
    const isFocused = useIsFocused();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return (
        <CollectionScreen
            listRef={listRef}
            isFocused={isFocused}
            onOpenEntry={links.openEntry}
            onOpenCustomCards={links.openCustomCards}
            onOpenAffiliationProgress={links.openAffiliationProgress}
        />
    );
}

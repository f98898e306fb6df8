import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {CatalogScreen} from 'app/screens/catalog/CatalogScreen';
import {useLinks} from '../useLinks';

export function CatalogTab() {
    const links = useLinks();
    const isFocused = useIsFocused();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return (
        <CatalogScreen
            listRef={listRef}
            isFocused={isFocused}
            onOpenEntry={links.openEntry}
            onOpenAffiliation={links.openAffiliation}
            onOpenErrata={links.openCardErrata}
            onOpenRule={links.openRule}
            onOpenWhatChanged={links.openWhatChanged}
            onOpenCollection={links.openCollection}
        />
    );
}

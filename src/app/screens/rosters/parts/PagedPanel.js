import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel} from 'app/components/Panel';
import {TextButton} from 'app/components/TextButton';

const PAGE_SIZE = 25;

/** A Panel that reveals its rows a page at a time, for up to thousands of rows inside another scroll view, where a list cannot virtualize. */
export function PagedPanel({items, initialCount = PAGE_SIZE, renderRow}) {
    const {t} = useTranslation('rosters');
    const [visibleCount, setVisibleCount] = useState(initialCount);

    return (
        <Panel>
            {items.slice(0, visibleCount).map(renderRow)}
            {items.length > visibleCount && <TextButton label={t('showMore')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />}
        </Panel>
    );
}

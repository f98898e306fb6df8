import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components/Banner';
import {ExpandableBanner} from './ExpandableBanner';

/** Names the roster `items` that `messageKey` applies to, and offers one action on each. Several collapse into one banner. */
export function CardNotice({items, tone, icon, messageKey, actionLabel, onItemPress}) {
    const {t} = useTranslation('rosters');

    if (items.length === 0) {
        return null;
    }
    const message = t(messageKey, {count: items.length, name: items[0].entry.name, otherCount: items.length - 1});
    if (items.length === 1) {
        return <Banner tone={tone} icon={icon} message={message} actionLabel={actionLabel} onPress={() => onItemPress(items[0])} />;
    }
    const rows = items.map((item) => ({key: item.key, text: item.entry.name, actionLabel, onPress: () => onItemPress(item)}));
    return <ExpandableBanner tone={tone} icon={icon} message={message} rows={rows} />;
}

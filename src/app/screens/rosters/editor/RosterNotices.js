import ArchiveX from 'lucide-react-native/icons/archive-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileDiff from 'lucide-react-native/icons/file-diff';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components/Banner';

/** Reports what happened to a roster without the player: a refused sync, retired cards and errata. */
export function RosterNotices({roster, record, onRemoveItem, onOpenErrata}) {
    const {t} = useTranslation('rosters');
    const retiredItems = roster.items.filter(({problem}) => problem?.code === 'card_retired');
    const updatedItems = roster.items.filter(({updatedCardId}) => updatedCardId);

    return (
        <>
            {record?.syncState === 'conflict' && <Banner tone="error" icon={CloudAlert} message={t('editor.rejected')} />}
            {retiredItems.map((item) => (
                <Banner
                    key={item.key}
                    tone="error"
                    icon={ArchiveX}
                    message={t('editor.retiredNotice', {name: item.entry.name})}
                    actionLabel={t('summary.fixes.remove')}
                    onPress={() => onRemoveItem(item)}
                />
            ))}
            {updatedItems.map(({key, entry, updatedCardId}) => (
                <Banner
                    key={key}
                    icon={FileDiff}
                    message={t('editor.updatedNotice', {name: entry.name})}
                    actionLabel={t('editor.seeErrata')}
                    onPress={() => onOpenErrata(updatedCardId)}
                />
            ))}
        </>
    );
}

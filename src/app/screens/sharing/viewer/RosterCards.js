import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {MissingItemsSection} from 'app/components/collection/MissingItemsSection';
import {EmptyState} from 'app/components/EmptyState';
import {RosterSections} from 'app/screens/rosters/parts/RosterSections';

export function RosterCards({roster, onOpenEntry}) {
    const {t} = useTranslation('sharing');

    if (roster.items.length === 0) {
        return <EmptyState isCompact icon={Layers} title={t('viewer.emptyTitle')} message={t('viewer.emptyMessage')} />;
    }
    return (
        <>
            <RosterSections roster={roster} onOpenEntry={onOpenEntry} />
            <MissingItemsSection items={roster.items} onOpenEntry={onOpenEntry} />
        </>
    );
}

import Barcode from 'lucide-react-native/icons/barcode';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {EmptyState} from 'app/components/EmptyState';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {getEntry} from 'core/catalog/entries';
import {getBoxSetContents} from 'core/catalog/relatedEntries';
import {ContentSections} from './ContentSections';

export function BoxSetDetailScreen({boxSetId, onBack, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const entry = getEntry(catalog, 'boxSet', boxSetId);

    if (!entry) {
        return <NotFoundView itemType="boxSet" onBack={onBack} />;
    }

    const sections = Object.entries(getBoxSetContents(catalog, entry.row)).map(([entryType, entries]) => ({title: t(`related.${entryType}`), entries}));
    const emptyState = <EmptyState icon={PackageOpen} color={entry.color} title={t('boxSet.emptyTitle')} message={t('boxSet.emptyMessage')} isCompact />;

    return (
        <Screen hasTopInset={false}>
            <EntryDetailView
                entry={entry}
                subtitle={t('common:entry.types.boxSet')}
                chips={Boolean(entry.row.sku) && <Chip label={entry.row.sku} icon={Barcode} isOnArt />}
                onBack={onBack}>
                <ContentSections sections={sections} emptyState={emptyState} onOpenEntry={onOpenEntry} />
            </EntryDetailView>
            <ScreenFooter>
                <OwnedControl entry={entry} />
            </ScreenFooter>
        </Screen>
    );
}

import Barcode from 'lucide-react-native/icons/barcode';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {EmptyState} from 'app/components/EmptyState';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {NoOwnedMatches} from 'app/components/filters/NoOwnedMatches';
import {OwnedOnlyChip} from 'app/components/filters/OwnedOnlyChip';
import {useOwnedFilter} from 'app/components/filters/useOwnedFilter';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {getEntry} from 'core/catalog/entries';
import {getBoxSetContents} from 'core/catalog/relatedEntries';

export function BoxSetDetailScreen({boxSetId, onBack, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const {isOwnedOnly, isEntryListed, toggleOwnedOnly} = useOwnedFilter();
    const entry = getEntry(catalog, 'boxSet', boxSetId);

    if (!entry) {
        return <NotFoundView itemType="boxSet" onBack={onBack} />;
    }

    const entriesByType = getBoxSetContents(catalog, entry.row);
    const allEntries = Object.values(entriesByType).flat();
    const hasEntries = allEntries.length > 0;

    return (
        <Screen hasTopInset={false}>
            <EntryDetailView
                entry={entry}
                subtitle={t('common:entry.types.boxSet')}
                chips={Boolean(entry.row.sku) && <Chip label={entry.row.sku} icon={Barcode} isOnArt />}
                onBack={onBack}>
                {hasEntries && <OwnedOnlyChip isChecked={isOwnedOnly} onPress={toggleOwnedOnly} />}
                {Object.entries(entriesByType).map(([entryType, entries]) => (
                    <EntrySection key={entryType} title={t(`related.${entryType}`)} entries={entries.filter(isEntryListed)} onOpenEntry={onOpenEntry} />
                ))}
                {hasEntries && !allEntries.some(isEntryListed) && <NoOwnedMatches hiddenCount={allEntries.length} onRemoveFilter={toggleOwnedOnly} />}
                {!hasEntries && <EmptyState icon={PackageOpen} color={entry.color} title={t('boxSet.emptyTitle')} message={t('boxSet.emptyMessage')} />}
            </EntryDetailView>
            <ScreenFooter>
                <OwnedControl entry={entry} />
            </ScreenFooter>
        </Screen>
    );
}

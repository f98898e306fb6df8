import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {AffiliationChips} from 'app/components/entryDetail/AffiliationChips';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {getEntry} from 'core/catalog/entries';
import {getMiniatureBoxSets, getMiniatureCharacters} from 'core/catalog/relatedEntries';

export function MiniatureDetailScreen({miniatureId, onBack, onOpenAffiliation, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const entry = getEntry(catalog, 'miniature', miniatureId);

    if (!entry) {
        return <NotFoundView itemType="miniature" onBack={onBack} />;
    }

    const boxSetEntries = getMiniatureBoxSets(catalog, entry.row);

    return (
        <Screen hasTopInset={false}>
            <EntryDetailView
                entry={entry}
                subtitle={t('common:entry.types.miniature')}
                chips={<AffiliationChips entry={entry} onOpenAffiliation={onOpenAffiliation} />}
                onBack={onBack}>
                <EntrySection title={t('miniature.characters')} entries={getMiniatureCharacters(catalog, entry.row)} onOpenEntry={onOpenEntry} />
                <EntrySection title={t('related.boxSets')} entries={boxSetEntries} onOpenEntry={onOpenEntry} />
                {boxSetEntries.length === 0 && <Banner tone="textSecondary" icon={Package} message={t('miniature.noBoxSet')} />}
            </EntryDetailView>
            <ScreenFooter>
                <OwnedControl entry={entry} />
            </ScreenFooter>
        </Screen>
    );
}

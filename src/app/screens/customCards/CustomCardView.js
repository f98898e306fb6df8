import {useTranslation} from 'react-i18next';
import {AffiliationChips} from 'app/components/entryDetail/AffiliationChips';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {StatCard} from 'app/components/statCard/StatCard';

/** A custom entry as Card Detail shows a character. Its children follow the abilities. */
export function CustomCardView({entry, onOpenAffiliation, children, ...detailViewProps}) {
    const {t} = useTranslation();

    return (
        <EntryDetailView
            entry={entry}
            badgeLabel={t('entry.custom')}
            chips={<AffiliationChips entry={entry} onOpenAffiliation={onOpenAffiliation} />}
            {...detailViewProps}>
            <StatCard stats={entry.cards[0].stats} />
            {children}
        </EntryDetailView>
    );
}

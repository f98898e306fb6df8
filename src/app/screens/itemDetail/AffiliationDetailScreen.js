import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {EmptyState} from 'app/components/EmptyState';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {NoOwnedMatches} from 'app/components/filters/NoOwnedMatches';
import {OwnedOnlyChip} from 'app/components/filters/OwnedOnlyChip';
import {useOwnedFilter} from 'app/components/filters/useOwnedFilter';
import {HeroHeader} from 'app/components/HeroHeader';
import {HeroScrollView} from 'app/components/HeroScrollView';
import {Screen} from 'app/components/Screen';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {getAffiliationContents} from 'core/catalog/relatedEntries';
import {getAffiliationColor} from 'server/domain/artColors';

export function AffiliationDetailScreen({affiliationId, onBack, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const {isOwnedOnly, isEntryListed, toggleOwnedOnly} = useOwnedFilter();
    const affiliation = catalog.affiliationsById.get(affiliationId);

    if (!affiliation) {
        return <NotFoundView itemType="affiliation" onBack={onBack} />;
    }

    const {leaders, members, tactics} = getAffiliationContents(catalog, affiliationId);
    const characterCount = leaders.length + members.length;
    const allEntries = [...leaders, ...members, ...tactics];
    const hasEntries = allEntries.length > 0;
    const color = getAffiliationColor(affiliation);
    const subtitle = joinDetails([
        t('affiliation.characterCount', {count: characterCount}),
        tactics.length > 0 && t('affiliation.tacticCount', {count: tactics.length}),
    ]);
    // An affiliation has no image of its own, so it shows a leader whose art is in its color.
    const imagePath = leaders.find((leader) => leader.color === color)?.imagePath;
    const hero = (
        <HeroHeader title={affiliation.name} subtitle={subtitle} color={color} imagePath={imagePath}>
            <Chip label={t('affiliation.label')} isOnArt />
        </HeroHeader>
    );

    return (
        <Screen hasTopInset={false}>
            <HeroScrollView hero={hero} title={affiliation.name} color={color} hasBottomInset onBack={onBack}>
                {hasEntries && <OwnedOnlyChip isChecked={isOwnedOnly} onPress={toggleOwnedOnly} />}
                <EntrySection title={t('affiliation.leaders', {count: leaders.length})} entries={leaders.filter(isEntryListed)} onOpenEntry={onOpenEntry} />
                <EntrySection title={t('affiliation.members')} entries={members.filter(isEntryListed)} onOpenEntry={onOpenEntry} />
                <EntrySection title={t('related.tactic')} entries={tactics.filter(isEntryListed)} onOpenEntry={onOpenEntry} />
                {hasEntries && !allEntries.some(isEntryListed) && <NoOwnedMatches hiddenCount={allEntries.length} onRemoveFilter={toggleOwnedOnly} />}
                {!hasEntries && <EmptyState icon={Users} color={color} title={t('affiliation.emptyTitle')} message={t('affiliation.emptyMessage')} />}
            </HeroScrollView>
        </Screen>
    );
}

import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {EmptyState} from 'app/components/EmptyState';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {HeroHeader} from 'app/components/HeroHeader';
import {HeroScrollView} from 'app/components/HeroScrollView';
import {Screen} from 'app/components/Screen';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {getAffiliationContents} from 'core/catalog/relatedEntries';
import {getAffiliationColor} from 'server/domain/artColors';
import {ContentSections} from './ContentSections';

export function AffiliationDetailScreen({affiliationId, onBack, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const affiliation = catalog.affiliationsById.get(affiliationId);

    if (!affiliation) {
        return <NotFoundView itemType="affiliation" onBack={onBack} />;
    }

    const {leaders, members, tactics} = getAffiliationContents(catalog, affiliationId);
    const characterCount = leaders.length + members.length;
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
    const sections = [
        {title: t('affiliation.leaders', {count: leaders.length}), entries: leaders},
        {title: t('affiliation.members'), entries: members},
        {title: t('related.tactic'), entries: tactics},
    ];
    const emptyState = <EmptyState icon={Users} color={color} title={t('affiliation.emptyTitle')} message={t('affiliation.emptyMessage')} isCompact />;

    return (
        <Screen hasTopInset={false}>
            <HeroScrollView hero={hero} title={affiliation.name} color={color} hasBottomInset onBack={onBack}>
                <ContentSections sections={sections} emptyState={emptyState} onOpenEntry={onOpenEntry} />
            </HeroScrollView>
        </Screen>
    );
}

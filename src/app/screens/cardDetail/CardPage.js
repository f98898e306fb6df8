import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {selectCatalog} from 'app/store/catalogSlice';
import {getCardEntry, getCardForms} from 'core/catalog/cardEntries';
import {getCardErrata, isErrataUnseen} from 'core/catalog/errata';
import {CardBody} from './CardBody';
import {CardChips} from './CardChips';
import {CardNotices} from './CardNotices';
import {CardRelations} from './CardRelations';
import {ErrataSection} from './ErrataSection';
import {FormSwitcher} from './FormSwitcher';
import {getCardSubtitle} from './getCardSubtitle';
import {StartingPointLink} from './StartingPointLink';
import {usePreviousSeenAt} from './usePreviousSeenAt';
import {useSectionScroll} from './useSectionScroll';

/** Everything about one current or retired card. Its children follow the last section. */
export function CardPage({card, initialSection, onSelectForm, onBack, onCreateCustomCard, onOpenAffiliation, onOpenEntry, onOpenRoster, children}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const seenAt = usePreviousSeenAt(card);
    const {scrollViewRef, scrollToSection, handleSectionLayout} = useSectionScroll(initialSection === 'errata');

    const entry = getCardEntry(catalog, card);
    const forms = getCardForms(catalog, card);
    const errataList = getCardErrata(catalog, card.id);
    const unseenErrataList = errataList.filter((errata) => isErrataUnseen(errata, card, seenAt));
    const isRetired = !catalog.cardsById.has(card.id);
    const isUpdated = !isRetired && card.updatedAt > seenAt;

    return (
        <EntryDetailView
            ref={scrollViewRef}
            entry={entry}
            subtitle={getCardSubtitle(entry, t)}
            badgeLabel={isRetired ? t('detail.retired') : isUpdated && t('common:entry.updated')}
            chips={<CardChips entry={entry} onOpenAffiliation={onOpenAffiliation} />}
            hasBottomInset={isRetired}
            onBack={onBack}>
            <CardNotices
                card={card}
                isRetired={isRetired}
                isUpdated={isUpdated}
                onShowErrata={unseenErrataList.length > 0 ? () => scrollToSection() : undefined}
            />
            {forms.length > 1 && <FormSwitcher forms={forms} selectedId={card.id} onSelect={onSelectForm} />}
            <CardBody card={card} entry={entry} />
            {errataList.length > 0 && (
                <View onLayout={handleSectionLayout}>
                    <ErrataSection errataList={errataList} unseenErrataList={unseenErrataList} />
                </View>
            )}
            <CardRelations entry={catalog.entriesByCardId.get(card.id)} card={card} onOpenEntry={onOpenEntry} onOpenRoster={onOpenRoster} />
            {card.kind === 'stat' && !isRetired && !card.hasMalformedStats && <StartingPointLink onPress={() => onCreateCustomCard(card.id)} />}
            {children}
        </EntryDetailView>
    );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {Screen} from 'app/components/Screen';
import {selectCatalog} from 'app/store/catalogSlice';
import {findCard} from 'core/catalog/cardEntries';
import {getEntry} from 'core/catalog/entries';
import {CardChips} from './CardChips';
import {CardDetailScreen} from './CardDetailScreen';
import {CardRelations} from './CardRelations';
import {getCardSubtitle} from './getCardSubtitle';

/** A character without a current stat card. If it has a retired one, or an update adds one, Card Detail shows that card instead. */
export function CharacterDetailScreen({characterId, ...callbacks}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const entry = getEntry(catalog, 'character', characterId);
    const cardId = entry?.row.cardIds.find((id) => findCard(catalog, id));
    const {onBack, onOpenAffiliation, onOpenEntry, onOpenRoster} = callbacks;

    if (!entry) {
        return <NotFoundView itemType="character" onBack={onBack} />;
    }
    if (cardId) {
        return <CardDetailScreen cardId={cardId} {...callbacks} />;
    }
    return (
        <Screen hasTopInset={false}>
            <EntryDetailView
                entry={entry}
                subtitle={getCardSubtitle(entry, t)}
                chips={<CardChips entry={entry} onOpenAffiliation={onOpenAffiliation} />}
                hasBottomInset
                onBack={onBack}>
                <Banner icon={Hourglass} message={t('notice.noCard')} />
                <CardRelations entry={entry} onOpenEntry={onOpenEntry} onOpenRoster={onOpenRoster} />
            </EntryDetailView>
        </Screen>
    );
}

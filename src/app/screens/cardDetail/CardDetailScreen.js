import uniq from 'lodash/uniq';
import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {Screen} from 'app/components/Screen';
import {selectCatalog} from 'app/store/catalogSlice';
import {findCard} from 'core/catalog/cardEntries';
import {CardFooter} from './CardFooter';
import {CardPage} from './CardPage';
import {Pager} from './Pager';
import {SiblingLinks} from './SiblingLinks';

/** Shows the card `cardId` and pages through `cardIds`, the list that it was opened from. `initialSection` may be `errata`. */
export function CardDetailScreen({cardId, cardIds, initialSection, ...callbacks}) {
    const catalog = useSelector(selectCatalog);
    const [listedCardId, setListedCardId] = useState(cardId);
    const [formIdsByListedCardId, setFormIdsByListedCardId] = useState({});
    const listedCards = useMemo(
        () => uniq(cardIds?.includes(cardId) ? cardIds : [cardId]).flatMap((id) => findCard(catalog, id) ?? []),
        [catalog, cardId, cardIds],
    );
    const currentIndex = listedCards.findIndex(({id}) => id === listedCardId);

    if (currentIndex === -1) {
        return <NotFoundView itemType="card" onBack={callbacks.onBack} />;
    }

    const getSelectedForm = (listedCard) => findCard(catalog, formIdsByListedCardId[listedCard.id]) ?? listedCard;
    const currentCard = getSelectedForm(listedCards[currentIndex]);

    function handleIndexChange(index) {
        setListedCardId(listedCards[index].id);
        AccessibilityInfo.announceForAccessibility(listedCards[index].name);
    }

    function renderPage(listedCard, index) {
        return (
            <CardPage
                card={getSelectedForm(listedCard)}
                initialSection={initialSection}
                onSelectForm={(formId) => setFormIdsByListedCardId({...formIdsByListedCardId, [listedCard.id]: formId})}
                {...callbacks}>
                {listedCards.length > 1 && <SiblingLinks cards={listedCards} index={index} onIndexChange={handleIndexChange} />}
            </CardPage>
        );
    }

    return (
        <Screen hasTopInset={false}>
            <Pager items={listedCards} index={currentIndex} onIndexChange={handleIndexChange} renderPage={renderPage} />
            {catalog.cardsById.has(currentCard.id) && <CardFooter card={currentCard} onOpenRoster={callbacks.onOpenRoster} />}
        </Screen>
    );
}

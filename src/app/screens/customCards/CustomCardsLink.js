import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCustomCardDraftsById} from 'app/store/customCardDraftsSlice';
import {selectCustomCards} from 'app/store/recordSelectors';

/** The panel that leads to the list of custom cards. */
export function CustomCardsLink({onPress}) {
    const {t} = useTranslation('customCards');
    const cardCount = useSelector((state) => selectCustomCards(state).length);
    const draftCount = useSelector((state) => Object.keys(selectCustomCardDraftsById(state)).length);
    const subtitle = joinDetails([cardCount > 0 && t('link.cardCount', {count: cardCount}), draftCount > 0 && t('link.draftCount', {count: draftCount})]);

    return (
        <Panel>
            <ListRow leading={<IconTile icon={PencilRuler} />} title={t('title')} subtitle={subtitle || t('link.none')} hasChevron onPress={onPress} />
        </Panel>
    );
}

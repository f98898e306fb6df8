import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsEntryOwned} from 'app/store/collectionSelectors';
import {Icon} from '../Icon';

/** The check of an owned catalog entry. It has its own subscription, so a change of ownership re-renders no row around it. */
export function OwnedMark({entry}) {
    const {t} = useTranslation('collection');
    const isOwned = useSelector((state) => selectIsEntryOwned(state, entry));

    if (!isOwned || entry.isCustom) {
        return null;
    }
    return (
        <View accessible role="img" aria-label={t('owned')}>
            <Icon icon={CircleCheck} size={18} color="success" />
        </View>
    );
}

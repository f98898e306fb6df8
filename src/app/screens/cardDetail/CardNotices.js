import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {selectCatalog} from 'app/store/catalogSlice';
import {getCardRestrictions} from 'core/catalog/cardRestrictions';

/** The banners above a card's text. `onShowErrata` is set when an update came with errata. */
export function CardNotices({card, isRetired, isUpdated, onShowErrata}) {
    const {t} = useTranslation('cards');
    const {banningFormatNames, restrictingFormatNames} = getCardRestrictions(useSelector(selectCatalog), card.id);

    return (
        <>
            {isRetired && <Banner tone="error" icon={Archive} message={t('notice.retired')} />}
            {isUpdated && <Banner icon={RotateCcwClock} message={t('notice.updated')} trailingIcon={onShowErrata && ArrowDown} onPress={onShowErrata} />}
            {banningFormatNames.length > 0 && (
                <Banner tone="error" icon={Ban} message={t('notice.banned', {count: banningFormatNames.length, formats: banningFormatNames.join(', ')})} />
            )}
            {restrictingFormatNames.length > 0 && (
                <Banner
                    tone="warning"
                    icon={Scale}
                    message={t('notice.restricted', {count: restrictingFormatNames.length, formats: restrictingFormatNames.join(', ')})}
                />
            )}
            {card.hasMalformedStats && <Banner tone="warning" icon={TriangleAlert} message={t('notice.malformed')} />}
        </>
    );
}

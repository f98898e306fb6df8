import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {selectHiddenAuthorNames} from 'app/store/moderationSlice';

/** Renders nothing while no author is hidden. */
export function HiddenAuthorsBanner({onPress, style}) {
    const {t} = useTranslation('sharing');
    const authorCount = useSelector(selectHiddenAuthorNames).length;

    if (authorCount === 0) {
        return null;
    }
    return (
        <Banner
            tone="textSecondary"
            icon={EyeOff}
            message={t('hiddenAuthors.count', {count: authorCount})}
            actionLabel={t('hiddenAuthors.manage')}
            onPress={onPress}
            style={style}
        />
    );
}

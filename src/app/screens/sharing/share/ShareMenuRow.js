import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {MenuRow} from 'app/screens/rosters/menu/MenuRow';

/** A roster that has a link is not saved first: its unsaved changes would reach everyone who has the link. */
export function ShareMenuRow({workingCopy: {draft, record}, onOpenOverlay, onSaveAndOpenOverlay}) {
    const {t} = useTranslation('sharing');

    if (record?.shareSlug) {
        return <MenuRow icon={Link} label={t('menu.share')} hint={t('menu.sharedHint')} onPress={() => onOpenOverlay('share')} />;
    }
    return (
        <MenuRow icon={Link} label={t('menu.share')} hint={t(draft ? 'menu.shareDraftHint' : 'menu.shareHint')} onPress={() => onSaveAndOpenOverlay('share')} />
    );
}

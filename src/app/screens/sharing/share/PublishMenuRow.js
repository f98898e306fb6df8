import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {MenuRow} from 'app/screens/rosters/menu/MenuRow';

export function PublishMenuRow({workingCopy: {draft, record}, invalidityReason, onOpenOverlay, onSaveAndOpenOverlay}) {
    const {t} = useTranslation('sharing');

    if (record?.visibility === 'public') {
        return <MenuRow icon={EyeOff} label={t('menu.unpublish')} hint={t('menu.unpublishHint')} onPress={() => onOpenOverlay('unpublish')} />;
    }
    return (
        <MenuRow
            icon={Globe}
            label={t('menu.publish')}
            hint={t(draft ? 'menu.publishDraftHint' : 'menu.publishHint')}
            disabledReason={invalidityReason}
            onPress={() => onSaveAndOpenOverlay('publish')}
        />
    );
}

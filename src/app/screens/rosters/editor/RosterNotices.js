import ArchiveX from 'lucide-react-native/icons/archive-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDiff from 'lucide-react-native/icons/file-diff';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components/Banner';
import {describeRejection} from 'app/screens/account/sync/describeRejection';
import {ROSTER} from 'core/sync/recordTypes';
import {CardNotice} from './CardNotice';

/** Reports a refused sync, the effect of a problem on Published, retired cards and errata. */
export function RosterNotices({roster, record, onRemoveItem, onOpenErrata}) {
    const {t} = useTranslation('rosters');

    return (
        <>
            {record?.syncState === 'conflict' && (
                <Banner tone="error" icon={CloudAlert} message={t('editor.rejected', {reason: describeRejection(record.rejection, ROSTER, t)})} />
            )}
            {record?.visibility === 'public' && roster.status !== 'valid' && (
                <Banner tone="textSecondary" icon={EyeOff} message={t('editor.hiddenFromPublished')} />
            )}
            <CardNotice
                items={roster.items.filter(({problem}) => problem?.code === 'card_retired')}
                tone="error"
                icon={ArchiveX}
                messageKey="editor.retiredNotice"
                actionLabel={t('fixes.remove')}
                onItemPress={onRemoveItem}
            />
            <CardNotice
                items={roster.items.filter(({updatedCardId}) => updatedCardId)}
                tone="info"
                icon={FileDiff}
                messageKey="editor.updatedNotice"
                actionLabel={t('editor.seeErrata')}
                onItemPress={({updatedCardId}) => onOpenErrata(updatedCardId)}
            />
        </>
    );
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {joinDetails} from 'app/i18n/describeEntry';
import {formatEditTime} from 'app/i18n/formatEditTime';

const VISIBILITY_ICONS = {private: Lock, link: Link, public: Globe};

/** Returns the `footnote` of a RosterCard: the visibility and sync state of a working copy. */
export function getRosterFootnote({draft, record}, roster, currentTime, t) {
    if (!record) {
        return {icon: PencilLine, text: t('rosters:list.draft')};
    }
    const visibilityLabel = t(`rosters:list.visibility.${record.visibility}`);
    const prefixVisibility = (text) => joinDetails([record.visibility !== 'private' && visibilityLabel, text]);
    if (draft) {
        return {icon: PencilLine, text: prefixVisibility(t('rosters:list.unsaved')), color: 'link'};
    }
    if (record.syncState === 'conflict') {
        return {icon: CloudAlert, text: prefixVisibility(t('rosters:list.conflict')), color: 'error'};
    }
    if (record.syncState === 'local') {
        return {icon: CloudOff, text: prefixVisibility(t('rosters:list.local'))};
    }
    if (record.visibility === 'public' && roster.status !== 'valid') {
        return {icon: Globe, text: t('rosters:list.publishedInvalid'), color: 'warning'};
    }
    return {
        icon: VISIBILITY_ICONS[record.visibility],
        text: joinDetails([visibilityLabel, t('rosters:list.edited', {time: formatEditTime(record.updatedAt, currentTime, t)})]),
    };
}

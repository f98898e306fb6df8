import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from 'app/components/EmptyState';
import {Text} from 'app/components/Text';
import {ART_COLORS} from 'server/domain/artColors';
import {describeSharingError} from '../describeSharingError';
import {QrCode} from './QrCode';

/** Stands in for the link of a private roster: the pending request for one, its `error`, or the way to send it. */
export function LinkRequest({isPending, error, onCreateLink, onClose}) {
    const {t} = useTranslation('sharing');

    if (isPending) {
        return (
            <>
                <QrCode />
                <Text color="textSecondary" style={styles.status}>
                    {t('link.creating')}
                </Text>
            </>
        );
    }
    if (error?.code === 'roster_taken_down') {
        const closeAction = {label: t('common:close'), variant: 'secondary', onPress: onClose};
        return (
            <EmptyState
                icon={ShieldBan}
                color={ART_COLORS.red}
                title={t('link.takenDownTitle')}
                message={describeSharingError(error, t)}
                action={closeAction}
            />
        );
    }
    if (error) {
        const retryAction = {label: t('common:retry'), icon: RefreshCw, onPress: onCreateLink};
        const artProps = error.code === 'offline' ? {icon: CloudOff} : {icon: CloudAlert, color: ART_COLORS.orange};
        return <EmptyState {...artProps} title={t('link.failedTitle')} message={describeSharingError(error, t)} action={retryAction} />;
    }
    const createAction = {label: t('link.create'), icon: Link, onPress: onCreateLink};
    return <EmptyState icon={Lock} title={t('link.privateTitle')} message={t('link.privateMessage')} action={createAction} />;
}

const styles = StyleSheet.create({
    status: {textAlign: 'center'},
});

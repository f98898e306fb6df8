import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {ART_COLORS} from 'server/domain/artColors';

/** `reason` is `startupError` or `crash`. */
export function ErrorScreen({reason, onRetry}) {
    const {t} = useTranslation();

    return (
        <Screen>
            <ScreenScrollView hasBottomInset>
                <EmptyState
                    icon={ShieldAlert}
                    color={ART_COLORS.red}
                    title={t(`${reason}.title`)}
                    message={t(`${reason}.message`)}
                    action={{label: t('retry'), icon: RefreshCw, onPress: onRetry}}
                />
            </ScreenScrollView>
        </Screen>
    );
}

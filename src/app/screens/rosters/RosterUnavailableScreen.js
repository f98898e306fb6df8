import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';

/** Replaces the editor or picker of a roster that a sync or a sign-out has removed. */
export function RosterUnavailableScreen({onBack}) {
    const {t} = useTranslation('rosters');

    return (
        <Screen>
            <StackHeader onBack={onBack} />
            <ScreenScrollView hasBottomInset>
                <EmptyState
                    icon={FileX}
                    title={t('unavailable.title')}
                    message={t('unavailable.message')}
                    action={{label: t('unavailable.action'), onPress: onBack}}
                />
            </ScreenScrollView>
        </Screen>
    );
}

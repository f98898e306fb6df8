import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScreenScrollView} from './ScreenScrollView';
import {StackHeader} from './StackHeader';

/** Replaces a screen whose record has been deleted. */
export function UnavailableScreen({title, message, onBack}) {
    const {t} = useTranslation();

    return (
        <Screen>
            <StackHeader onBack={onBack} />
            <ScreenScrollView hasBottomInset>
                <EmptyState icon={FileX} title={title} message={message} action={{label: t('goBack'), onPress: onBack}} />
            </ScreenScrollView>
        </Screen>
    );
}

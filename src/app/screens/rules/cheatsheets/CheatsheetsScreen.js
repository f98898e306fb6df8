import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {selectRulebook} from 'app/store/rulesSelectors';
import {CheatsheetGrid} from './CheatsheetGrid';

export function CheatsheetsScreen({onBack, onOpenRule}) {
    const {t} = useTranslation('rules');
    const {cheatsheets} = useSelector(selectRulebook);

    return (
        <Screen>
            <StackHeader title={t('cheatsheets.title')} onBack={onBack} />
            <ScreenScrollView>
                {cheatsheets.length > 0 ? (
                    <CheatsheetGrid cheatsheets={cheatsheets} onOpenRule={onOpenRule} />
                ) : (
                    <EmptyState
                        icon={ClipboardList}
                        title={t('cheatsheets.emptyTitle')}
                        message={t('cheatsheets.emptyMessage')}
                        action={{label: t('backToRules'), onPress: onBack}}
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}

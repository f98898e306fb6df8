import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {CatalogGate} from '../CatalogGate';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';
import {ScreenScrollView} from '../ScreenScrollView';
import {StackHeader} from '../StackHeader';

/** Replaces a detail screen whose id is not in the catalog. `itemType` is `card`, `boxSet`, `miniature`, `affiliation` or `term`. */
export function NotFoundView({itemType, onBack}) {
    const {t} = useTranslation('cards');

    return (
        <Screen>
            <StackHeader onBack={onBack} />
            <CatalogGate>
                <ScreenScrollView hasBottomInset>
                    <EmptyState
                        icon={SearchX}
                        title={t(`notFound.title.${itemType}`)}
                        message={t('notFound.message')}
                        action={{label: t('goBack'), onPress: onBack}}
                    />
                </ScreenScrollView>
            </CatalogGate>
        </Screen>
    );
}

import ChartBar from 'lucide-react-native/icons/chart-bar-decreasing';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CatalogGate} from 'app/components/CatalogGate';
import {Chip} from 'app/components/Chip';
import {Screen} from 'app/components/Screen';
import {StatusBanner} from 'app/components/StatusBanner';
import {TabHeader} from 'app/components/TabHeader';
import {selectCatalog} from 'app/store/catalogSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {CollectionList} from './CollectionList';

export function CollectionScreen({listRef, isFocused, onOpenEntry, onOpenCustomCards, onOpenAffiliationProgress}) {
    const {t} = useTranslation('collection');
    const {isLargeText} = useTheme();
    const hasAffiliations = useSelector((state) => selectCatalog(state).affiliations.length > 0);

    return (
        <Screen>
            <TabHeader title={t('title')}>
                {hasAffiliations && (
                    <Chip
                        icon={ChartBar}
                        label={isLargeText ? undefined : t('affiliations.button')}
                        aria-label={t('affiliations.title')}
                        onPress={onOpenAffiliationProgress}
                    />
                )}
            </TabHeader>
            <StatusBanner />
            <CatalogGate>
                <CollectionList listRef={listRef} isFocused={isFocused} onOpenEntry={onOpenEntry} onOpenCustomCards={onOpenCustomCards} />
            </CatalogGate>
        </Screen>
    );
}

import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CollectionDownloadState} from 'app/components/collection/CollectionDownloadState';
import {Panel} from 'app/components/Panel';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {selectAffiliationProgress} from 'app/store/collectionSelectors';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {AffiliationProgressRow} from './AffiliationProgressRow';

export function AffiliationProgressScreen({onBack, onOpenAffiliation}) {
    const {t} = useTranslation('collection');
    const progressRows = useSelector(selectAffiliationProgress);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    return (
        <Screen>
            <StackHeader title={t('affiliations.title')} onBack={onBack} />
            <ScreenScrollView hasBottomInset>
                {isFirstPullDone ? (
                    <Panel>
                        {progressRows.map((progress) => (
                            <AffiliationProgressRow key={progress.affiliation.id} {...progress} onPress={() => onOpenAffiliation(progress.affiliation.id)} />
                        ))}
                    </Panel>
                ) : (
                    <CollectionDownloadState />
                )}
            </ScreenScrollView>
        </Screen>
    );
}

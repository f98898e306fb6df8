import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {selectUnsyncedChanges} from 'app/store/recordSelectors';
import {selectIsSignedIn} from 'app/store/sessionSlice';
import {CatalogStatusRow} from './CatalogStatusRow';
import {RejectedChangeRow} from './RejectedChangeRow';
import {SyncStatusRow} from './SyncStatusRow';

export function SyncSection({onOpenWhatChanged}) {
    const {t} = useTranslation('account');
    const isSignedIn = useSelector(selectIsSignedIn);
    const unsyncedChanges = useSelector(selectUnsyncedChanges);
    const rejectedChanges = unsyncedChanges.filter((change) => change.rejection);

    return (
        <Section title={t('sync.title')}>
            <Panel>
                {isSignedIn && <SyncStatusRow unsyncedCount={unsyncedChanges.length} rejectedCount={rejectedChanges.length} />}
                {rejectedChanges.map((change) => (
                    <RejectedChangeRow key={change.id} change={change} />
                ))}
                <CatalogStatusRow onOpenWhatChanged={onOpenWhatChanged} />
            </Panel>
        </Section>
    );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components/Banner';
import {Button} from 'app/components/Button';
import {EmptyState} from 'app/components/EmptyState';
import {Sheet} from 'app/components/Sheet';
import {TextButton} from 'app/components/TextButton';
import {describeRequestError} from 'app/screens/account/describeRequestError';
import {ART_COLORS} from 'server/domain/artColors';
import {ReportReasons} from './ReportReasons';
import {useReportRequest} from './useReportRequest';

/** Asks for a reason and sends the report. With `isSent` it shows the confirmation. */
export function ReportSheet({slug, isSent, isOpen, onClose}) {
    const {t} = useTranslation('sharing');
    const [reason, setReason] = useState(null);
    const {isPending, error, sendReport} = useReportRequest(slug, isOpen);

    if (isSent) {
        return (
            <Sheet isOpen={isOpen} onClose={onClose} label={t('report.title')} footer={<Button label={t('common:done')} onPress={onClose} />}>
                <EmptyState isCompact icon={ShieldCheck} color={ART_COLORS.green} title={t('report.sentTitle')} message={t('report.sentMessage')} />
            </Sheet>
        );
    }

    function renderFooter() {
        if (reason === null) {
            return <Button isDisabled label={t('report.chooseReason')} />;
        }
        if (error) {
            return (
                <>
                    <Banner role="alert" tone="error" icon={CircleAlert} message={describeRequestError(error, t)} />
                    <Button icon={RefreshCw} label={t('common:retry')} onPress={() => sendReport(reason)} />
                </>
            );
        }
        return <Button label={t(isPending ? 'report.sending' : 'report.send')} isLoading={isPending} onPress={() => sendReport(reason)} />;
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t('report.title')}
            headerAction={<TextButton label={t('common:close')} onPress={onClose} />}
            footer={renderFooter()}>
            <ReportReasons value={reason} isDisabled={isPending} onChange={setReason} />
        </Sheet>
    );
}

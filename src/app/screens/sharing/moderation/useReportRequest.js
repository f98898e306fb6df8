import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequest} from 'app/hooks/useRequest';
import {useShowToast} from 'app/providers/ToastProvider';
import {reportRoster} from 'app/store/reportRoster';

/** Tracks the request that `sendReport(reason)` sends. A toast shows an outcome that arrives after the sheet has closed or unmounted. */
export function useReportRequest(slug, isSheetOpen) {
    const {t} = useTranslation('sharing');
    const showToast = useShowToast();
    const {isPending, error, sendRequest, clearError} = useRequest();
    const isSheetOpenRef = useRef(isSheetOpen);

    useEffect(() => {
        isSheetOpenRef.current = isSheetOpen;
        return () => {
            isSheetOpenRef.current = false;
        };
    }, [isSheetOpen]);

    function handleSuccess() {
        if (!isSheetOpenRef.current) {
            showToast({message: t('report.sentTitle')});
        }
    }

    function handleError({code}) {
        // The viewer then shows "Roster no longer available", which unmounts the sheet.
        if (code === 'roster_not_found') {
            clearError();
            showToast({tone: 'info', message: t('report.rosterGone')});
        } else if (!isSheetOpenRef.current) {
            showToast({tone: 'error', message: t('report.failed')});
        }
    }

    const sendReport = (reason) => sendRequest(reportRoster(slug, reason), {onSuccess: handleSuccess, onError: handleError});

    return {isPending, error, sendReport};
}

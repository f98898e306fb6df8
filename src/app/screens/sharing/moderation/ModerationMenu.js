import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {Sheet} from 'app/components/Sheet';
import {MenuRow} from 'app/screens/rosters/menu/MenuRow';
import {selectHiddenAuthorNames, selectReportedSlugs} from 'app/store/moderationSlice';
import {ReportSheet} from './ReportSheet';
import {useAuthorHiding} from './useAuthorHiding';

/** Reports another player's roster or hides its author. It must stay mounted after it closes, because it renders the report sheet. */
export function ModerationMenu({sharedRoster: {slug, ownerDisplayName: name, content}, isOpen, onClose}) {
    const {t} = useTranslation('sharing');
    const isReported = useSelector(selectReportedSlugs).includes(slug);
    const isAuthorHidden = useSelector(selectHiddenAuthorNames).includes(name);
    const {hideAuthor, unhideAuthor} = useAuthorHiding();
    const [isReportOpen, setIsReportOpen] = useState(false);

    function handleReportPress() {
        onClose();
        setIsReportOpen(true);
    }

    function handleHidePress() {
        onClose();
        hideAuthor(name);
    }

    function handleUnhidePress() {
        onClose();
        unhideAuthor(name);
    }

    return (
        <>
            <Sheet isOpen={isOpen} onClose={onClose} title={content.name} label={t('viewer.menu')}>
                <Panel>
                    <MenuRow
                        icon={Flag}
                        label={t('report.title')}
                        hint={t('report.hint')}
                        disabledReason={isReported && t('report.alreadySent')}
                        onPress={handleReportPress}
                    />
                    {isAuthorHidden ? (
                        <MenuRow icon={Eye} label={t('hiddenAuthors.unhideAuthor')} hint={t('hiddenAuthors.unhideHint', {name})} onPress={handleUnhidePress} />
                    ) : (
                        <MenuRow icon={EyeOff} label={t('hiddenAuthors.hideAuthor')} hint={t('hiddenAuthors.hideHint', {name})} onPress={handleHidePress} />
                    )}
                </Panel>
            </Sheet>
            <ReportSheet slug={slug} isSent={isReported} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
        </>
    );
}

import {useTranslation} from 'react-i18next';
import {useShowToast} from 'app/providers/ToastProvider';
import {rosterSchema} from 'core/roster/rosterSchema';
import {RosterMenu} from '../menu/RosterMenu';
import {useSubmitRoster} from '../useSubmitRoster';

/** The RosterMenu of a card in My Rosters. A draft whose name prevents a save opens in the editor. */
export function MyRosterMenu({workingCopy, onOpenRoster, ...menuProps}) {
    const {t} = useTranslation('rosters');
    const submitRoster = useSubmitRoster();
    const showToast = useShowToast();

    async function saveWorkingCopy() {
        if (rosterSchema.isValidSync(workingCopy.content)) {
            return submitRoster(workingCopy.id);
        }
        showToast({tone: 'error', message: t('list.checkName')});
        onOpenRoster(workingCopy.id);
        return null;
    }

    return <RosterMenu workingCopy={workingCopy} onSave={saveWorkingCopy} onOpenRoster={onOpenRoster} {...menuProps} />;
}

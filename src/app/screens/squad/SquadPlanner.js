import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {useShowToast} from 'app/providers/ToastProvider';
import {listCrisesWithLimit} from 'core/squad/threatLimits';
import {CandidateGrid} from './CandidateGrid';
import {SquadAffiliations} from './SquadAffiliations';
import {SquadSummary} from './SquadSummary';
import {SquadTactics} from './SquadTactics';
import {ThreatLimitPicker} from './ThreatLimitPicker';
import {useSquad} from './useSquad';

/** `onAddCharacters` is set for a roster that the player can edit. */
export function SquadPlanner({roster, rosterKey, onAddCharacters, onOpenAffiliation, onOpenEntry}) {
    const {t} = useTranslation('sharing');
    const showToast = useShowToast();
    const {squad, threatLimits, setThreatLimit, setMembers, toggleMember} = useSquad(roster, rosterKey);
    const {candidates, members, threatLimit} = squad;

    if (candidates.length === 0) {
        const action = onAddCharacters && {label: t('squad.emptyAction'), icon: Plus, onPress: onAddCharacters};
        return <EmptyState isCompact icon={Users} title={t('squad.emptyTitle')} message={t('squad.emptyMessage')} action={action} />;
    }

    function clearSquad() {
        setMembers([]);
        showToast({message: t('squad.cleared'), action: {label: t('common:undo'), onPress: () => setMembers(members)}});
    }

    return (
        <>
            <ThreatLimitPicker threatLimits={threatLimits} value={threatLimit} onChange={setThreatLimit} />
            <SquadSummary squad={squad} onClear={clearSquad} />
            <CandidateGrid candidates={candidates} onToggle={toggleMember} onOpenEntry={onOpenEntry} />
            {members.length > 0 && <SquadAffiliations squad={squad} onOpenAffiliation={onOpenAffiliation} />}
            <EntrySection title={t('squad.members')} entries={members} onOpenEntry={onOpenEntry} />
            {members.length > 0 && <SquadTactics squad={squad} format={roster.format} onOpenEntry={onOpenEntry} />}
            <EntrySection title={t('squad.crises', {threatLimit})} entries={listCrisesWithLimit(roster, threatLimit)} onOpenEntry={onOpenEntry} />
        </>
    );
}

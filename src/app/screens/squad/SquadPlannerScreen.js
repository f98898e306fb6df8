import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from 'app/components/Screen';
import {RosterUnavailableScreen} from 'app/screens/rosters/RosterUnavailableScreen';
import {RosterView} from 'app/screens/sharing/viewer/RosterView';
import {selectResolvedRoster, selectWorkingCopy} from 'app/store/rosterSelectors';

/** The squad planner for one of the player's own rosters, unsaved changes included. */
export function SquadPlannerScreen({rosterId, onBack, ...linkProps}) {
    const {t} = useTranslation('rosters');
    const content = useSelector((state) => selectWorkingCopy(state, rosterId)?.content);
    const roster = useSelector((state) => content && selectResolvedRoster(state, content));

    if (!roster) {
        return <RosterUnavailableScreen onBack={onBack} />;
    }
    return (
        <Screen hasTopInset={false}>
            <RosterView
                roster={roster}
                rosterKey={rosterId}
                subtitle={t('cardCount.characters', {count: roster.sections.characters.length})}
                initialViewName="squad"
                hasBottomInset
                onBack={onBack}
                {...linkProps}
            />
        </Screen>
    );
}

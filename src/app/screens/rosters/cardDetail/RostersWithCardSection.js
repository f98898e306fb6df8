import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Section} from 'app/components/Section';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {hasReference} from 'core/roster/editRoster';
import {getEntryReference} from 'core/roster/entryReferences';
import {PagedPanel} from '../parts/PagedPanel';
import {RosterRow} from './RosterRow';

const INITIAL_ROW_COUNT = 4;

/** "In your rosters": the player's rosters that hold `entry`, or nothing. */
export function RostersWithCardSection({entry, onOpenRoster}) {
    const {t} = useTranslation('rosters');
    const reference = getEntryReference(entry);
    const workingCopies = useSelector(selectWorkingCopies).filter(({content}) => hasReference(content, reference));

    const renderRow = ({id, content}) => <RosterRow key={id} content={content} hasChevron onPress={() => onOpenRoster(id)} />;

    if (workingCopies.length === 0) {
        return null;
    }
    return (
        <Section title={t('cardDetail.inRosters')}>
            <PagedPanel items={workingCopies} initialCount={INITIAL_ROW_COUNT} renderRow={renderRow} />
        </Section>
    );
}

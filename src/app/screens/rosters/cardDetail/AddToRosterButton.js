import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Icon} from 'app/components/Icon';
import {Sheet} from 'app/components/Sheet';
import {Text} from 'app/components/Text';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {hasReference} from 'core/roster/editRoster';
import {getEntryReference} from 'core/roster/entryReferences';
import {PagedPanel} from '../parts/PagedPanel';
import {RosterRow} from './RosterRow';
import {useAddToRoster} from './useAddToRoster';

/** "Add to roster" for a character, tactic, crisis or custom entry, with the sheet that picks the roster. */
export function AddToRosterButton({entry, onOpenRoster, style}) {
    const {t} = useTranslation('rosters');
    const workingCopies = useSelector(selectWorkingCopies);
    const {addToRoster, addToNewRoster} = useAddToRoster(entry, onOpenRoster);
    const [isOpen, setIsOpen] = useState(false);
    const reference = getEntryReference(entry);
    const {section} = reference;

    function handleRosterPress(workingCopy) {
        if (addToRoster(workingCopy)) {
            setIsOpen(false);
        }
    }

    function handleNewRosterPress() {
        setIsOpen(false);
        addToNewRoster();
    }

    function renderRow(workingCopy) {
        const hasCard = hasReference(workingCopy.content, reference);
        const getSubtitle = ({sections, limits}) =>
            hasCard
                ? t('cardDetail.alreadyIn')
                : t('sectionCount', {section: t(`sections.${section}`), count: sections[section].length, limit: limits[section]});

        return (
            <RosterRow
                key={workingCopy.id}
                workingCopy={workingCopy}
                getSubtitle={getSubtitle}
                trailing={<Icon icon={hasCard ? Check : Plus} color={hasCard ? 'success' : 'textSecondary'} />}
                onPress={() => handleRosterPress(workingCopy)}
            />
        );
    }

    return (
        <>
            <Button icon={Plus} label={t('cardDetail.add')} onPress={() => setIsOpen(true)} style={style} />
            <Sheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t('cardDetail.add')}
                footer={
                    <Button variant={workingCopies.length > 0 ? 'secondary' : 'primary'} icon={Plus} label={t('newRoster')} onPress={handleNewRosterPress} />
                }>
                {workingCopies.length > 0 ? (
                    <PagedPanel items={workingCopies} renderRow={renderRow} />
                ) : (
                    <Text color="textSecondary">{t('cardDetail.noRosters')}</Text>
                )}
            </Sheet>
        </>
    );
}

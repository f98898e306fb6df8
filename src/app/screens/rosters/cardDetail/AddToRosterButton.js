import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Sheet} from 'app/components/Sheet';
import {Text} from 'app/components/Text';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {getEntryReference} from 'core/roster/entryReferences';
import {PagedPanel} from '../parts/PagedPanel';
import {AddToRosterRow} from './AddToRosterRow';
import {useAddToRoster} from './useAddToRoster';

/** "Add to roster" for a character, tactic, crisis or custom entry, with the sheet that picks the roster. */
export function AddToRosterButton({entry, onOpenRoster, ...buttonProps}) {
    const {t} = useTranslation('rosters');
    const workingCopies = useSelector(selectWorkingCopies);
    const {addToRoster, addToNewRoster} = useAddToRoster(entry, onOpenRoster);
    const [isOpen, setIsOpen] = useState(false);

    function handleRosterPress(workingCopy) {
        if (addToRoster(workingCopy)) {
            setIsOpen(false);
        }
    }

    function handleNewRosterPress() {
        setIsOpen(false);
        addToNewRoster();
    }

    const renderRow = (workingCopy) => (
        <AddToRosterRow
            key={workingCopy.id}
            content={workingCopy.content}
            reference={getEntryReference(entry)}
            onPress={() => handleRosterPress(workingCopy)}
        />
    );

    return (
        <>
            <Button icon={Plus} label={t('cardDetail.add')} onPress={() => setIsOpen(true)} {...buttonProps} />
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

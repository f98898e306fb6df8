import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {MissingItemsSection} from 'app/components/collection/MissingItemsSection';
import {IconButton} from 'app/components/IconButton';
import {LeaveDialog} from 'app/components/LeaveDialog';
import {Panel} from 'app/components/Panel';
import {Screen} from 'app/components/Screen';
import {StackHeader} from 'app/components/StackHeader';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {RosterMenu} from '../menu/RosterMenu';
import {RosterCounters} from '../parts/RosterCounters';
import {useRosterEdits} from '../useRosterEdits';
import {EditorCardList} from './EditorCardList';
import {RosterNameField} from './RosterNameField';
import {RosterNotices} from './RosterNotices';
import {RosterSettings} from './RosterSettings';
import {useEditorChanges} from './useEditorChanges';
import {useRosterForm} from './useRosterForm';
import {ValiditySummary} from './ValiditySummary';

export function RosterEditor({workingCopy, leaveGuard, onBack, onOpenEntry, onOpenErrata, onOpenPicker, onOpenRoster, onPlanSquad}) {
    const {t} = useTranslation('rosters');
    const {id, content, draft, record} = workingCopy;
    const roster = useSelector((state) => selectResolvedRoster(state, content));
    const form = useRosterForm(workingCopy);
    const {hasChanges, discardChanges} = useEditorChanges(workingCopy);
    const {removeItemWithUndo} = useRosterEdits(id);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [openSettingField, setOpenSettingField] = useState(null);
    const listRef = useRef(null);
    const nameInputRef = useRef(null);
    const isSaved = !draft && record.syncState !== 'conflict' && !roster.hasUpdatedCard;

    function saveRoster() {
        if (form.hasErrors) {
            listRef.current.scrollToOffset({offset: 0, animated: false});
            nameInputRef.current.focus();
        } else {
            Keyboard.dismiss();
        }
        return form.submitForm();
    }

    const header = (
        <>
            <RosterNameField ref={nameInputRef} form={form} />
            <RosterSettings form={form} roster={roster} openField={openSettingField} onOpenField={setOpenSettingField} />
            <Panel>
                <RosterCounters roster={roster} onSectionPress={onOpenPicker} />
            </Panel>
            {roster.items.length > 0 && (
                <ValiditySummary roster={roster} onOpenPicker={onOpenPicker} onOpenSetting={setOpenSettingField} onRemoveItem={removeItemWithUndo} />
            )}
            <RosterNotices roster={roster} record={record} onRemoveItem={removeItemWithUndo} onOpenErrata={onOpenErrata} />
        </>
    );

    return (
        <Screen>
            <StackHeader title={t(record ? 'editor.editTitle' : 'editor.newTitle')} onBack={onBack}>
                <Button isCompact variant={isSaved ? 'secondary' : 'primary'} label={t('editor.save')} onPress={saveRoster} />
                <IconButton icon={EllipsisVertical} label={t('menu.open')} onPress={() => setIsMenuOpen(true)} />
            </StackHeader>
            <EditorCardList
                listRef={listRef}
                rosterId={id}
                roster={roster}
                header={header}
                footer={<MissingItemsSection items={roster.items} onOpenEntry={onOpenEntry} />}
                onOpenEntry={onOpenEntry}
                onOpenPicker={onOpenPicker}
            />
            <RosterMenu
                workingCopy={workingCopy}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                onOpenRoster={onOpenRoster}
                onPlanSquad={onPlanSquad}
                onSave={saveRoster}
                onBeforeDelete={leaveGuard.leave}
            />
            <LeaveDialog hasChanges={hasChanges} leaveGuard={leaveGuard} onSave={saveRoster} onDiscard={discardChanges} />
        </Screen>
    );
}

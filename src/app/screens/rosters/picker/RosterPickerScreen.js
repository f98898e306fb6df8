import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {IconButton} from 'app/components/IconButton';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {StackHeader} from 'app/components/StackHeader';
import {selectResolvedRoster, selectWorkingCopy} from 'app/store/rosterSelectors';
import {RosterCounters} from '../parts/RosterCounters';
import {RosterUnavailableScreen} from '../RosterUnavailableScreen';
import {SectionPicker} from './SectionPicker';

/** Every tap edits the roster's draft, so opening a card or restarting the app loses no selection. */
export function RosterPickerScreen({rosterId, initialSection, onBack, onOpenEntry, onOpenCustomCards}) {
    const {t} = useTranslation('rosters');
    const workingCopy = useSelector((state) => selectWorkingCopy(state, rosterId));
    const roster = useSelector((state) => workingCopy && selectResolvedRoster(state, workingCopy.content));
    const [section, setSection] = useState(initialSection);

    if (!workingCopy) {
        return <RosterUnavailableScreen onBack={onBack} />;
    }
    return (
        <Screen>
            <StackHeader title={t(`sections.${section}`)} onBack={onBack}>
                {section === 'characters' && <IconButton icon={PencilRuler} label={t('picker.customCards')} onPress={onOpenCustomCards} />}
                <Button isCompact label={t('common:done')} onPress={onBack} style={styles.doneButton} />
            </StackHeader>
            <SectionPicker key={section} section={section} workingCopy={workingCopy} roster={roster} onOpenEntry={onOpenEntry} />
            <ScreenFooter style={styles.footer}>
                <RosterCounters roster={roster} selectedSection={section} onSectionPress={setSection} />
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    doneButton: {marginLeft: 4, marginRight: 8},
    footer: {paddingHorizontal: 8, paddingTop: 4},
});

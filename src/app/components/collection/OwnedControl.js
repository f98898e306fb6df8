import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsEntryOwned} from 'app/store/collectionSelectors';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {Checkbox} from '../Checkbox';
import {Icon} from '../Icon';
import {Stepper} from '../Stepper';
import {Text} from '../Text';
import {useOwnedQuantity} from './useOwnedQuantity';

/** The content of a detail screen's footer. Its child, the screen's main action, fills the rest of the row or wraps below it. */
export function OwnedControl({entry, children}) {
    const {t} = useTranslation('collection');
    const {quantity, sourceText, checkboxProps, stepperProps} = useOwnedQuantity(entry);
    const hasMiniatureOnly = useSelector((state) => selectIsEntryOwned(state, entry)) && quantity === 0;
    const isFirstPullDone = useSelector(selectIsFirstPullDone);
    const sourceNote = hasMiniatureOnly ? t('source.miniatureOnly') : sourceText;
    const note = isFirstPullDone ? sourceNote : t('download.note');

    return (
        <View style={styles.control}>
            {note !== null && (
                <View style={styles.note}>
                    <Icon icon={isFirstPullDone ? Package : CloudDownload} size={16} color="textSecondary" />
                    <Text variant="caption" color="textSecondary" maxScale={1.3} numberOfLines={2} style={styles.noteText}>
                        {note}
                    </Text>
                </View>
            )}
            <View style={styles.row}>
                <View style={styles.inputs}>
                    <Checkbox label={t('owned')} labelPosition="end" {...checkboxProps} />
                    <Stepper {...stepperProps} />
                </View>
                {children && <View style={styles.action}>{children}</View>}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    control: {gap: 8},
    note: {marginTop: -3, flexDirection: 'row', alignItems: 'center', gap: 6},
    noteText: {flex: 1},
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10},
    inputs: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10},
    // On a shared line the action takes nearly all of the free width.
    action: {flexGrow: 100},
});

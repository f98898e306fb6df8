import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Icon} from 'app/components/Icon';
import {Touchable} from 'app/components/Touchable';
import {TOUCH_TARGET_SIZE} from 'app/theme/tokens';

const INDEX_OFFSETS = {moveUp: -1, moveDown: 1};

/** A scroll that starts on a handle cancels the press within this time. The list never ends a drag whose touch it lost. */
const DRAG_DELAY_MS = 100;

/** Starts a drag on a short hold. A screen reader gets the actions "Move up" and "Move down" instead. */
export function DragHandle({name, index, itemCount, isDragging, onDragStart, onMove}) {
    const {t} = useTranslation('rosters');
    const actionNames = [index > 0 && 'moveUp', index < itemCount - 1 && 'moveDown'].filter(Boolean);

    function handleAccessibilityAction({nativeEvent: {actionName}}) {
        const toIndex = index + INDEX_OFFSETS[actionName];
        onMove(index, toIndex);
        AccessibilityInfo.announceForAccessibility(t('editor.moved', {name, position: toIndex + 1, count: itemCount}));
    }

    return (
        <Touchable
            testID="drag-handle"
            aria-label={t('editor.reorder', {name})}
            aria-selected={isDragging}
            accessibilityActions={actionNames.map((actionName) => ({name: actionName, label: t(`editor.${actionName}`)}))}
            onAccessibilityAction={handleAccessibilityAction}
            onLongPress={onDragStart}
            delayLongPress={DRAG_DELAY_MS}
            style={styles.handle}>
            <Icon icon={GripVertical} color={isDragging ? 'link' : 'textSecondary'} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    handle: {width: TOUCH_TARGET_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
});

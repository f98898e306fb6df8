import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DraggableFlatList, {ScaleDecorator} from 'react-native-draggable-flatlist';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {PanelItem} from 'app/components/PanelItem';
import {selectResolvedRoster, selectWorkingCopy} from 'app/store/rosterSelectors';
import {createStylesHook} from 'app/theme/createStylesHook';
import {applyOpacity} from 'app/theme/createTheme';
import {GAP, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {getItemName} from '../describeRoster';
import {useRosterEdits} from '../useRosterEdits';
import {AddCardsButton} from './AddCardsButton';
import {DragHandle} from './DragHandle';
import {EditorRow} from './EditorRow';
import {EditorSectionHeader} from './EditorSectionHeader';

const FIXED_ORDER_SECTIONS = ['tactics', 'secure', 'extract'];

/** The list's pan gesture covers the column of drag handles only. Until a handle is held, it yields to scrolling and to the back swipe. */
const DRAG_HIT_SLOP = {left: 0, width: SCREEN_MARGIN + TOUCH_TARGET_SIZE};
const ACTIVATION_DISTANCES = {idle: 30, dragging: 5};

const getItemKey = ({key}) => key;

/** The editor's scrolling body. Its items are the characters, so that a drag can scroll it. The other sections are its footer. */
export function EditorCardList({listRef, rosterId, roster, header, footer, onOpenEntry, onOpenPicker}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {t} = useTranslation();
    const {getState} = useStore();
    const {moveItem, removeItemWithUndo} = useRosterEdits(rosterId);
    const [isDragging, setIsDragging] = useState(false);
    const {sections, format, affiliation} = roster;
    const characterCount = sections.characters.length;

    const rowProps = useMemo(() => {
        // The entries are read on press, so that adding or removing a card changes no other row's props.
        function openEntry(entry) {
            const {items} = selectResolvedRoster(getState(), selectWorkingCopy(getState(), rosterId).content);
            const entries = items.map((item) => item.entry);
            onOpenEntry(entry, entries);
        }
        return {format, affiliationId: affiliation?.id, onPress: openEntry, onRemove: removeItemWithUndo};
    }, [format, affiliation, getState, rosterId, onOpenEntry, removeItemWithUndo]);

    const renderCharacter = useCallback(
        ({item, drag, isActive}) => {
            const index = sections.characters.indexOf(item);
            const dragHandle = (
                <DragHandle name={getItemName(item, t)} index={index} itemCount={characterCount} isDragging={isActive} onDragStart={drag} onMove={moveItem} />
            );
            return (
                <ScaleDecorator activeScale={1.03}>
                    <PanelItem isFirst={index === 0 || isActive} isLast={index === characterCount - 1 || isActive} style={isActive && styles.lifted}>
                        <EditorRow item={item} leadingControl={dragHandle} {...rowProps} />
                    </PanelItem>
                </ScaleDecorator>
            );
        },
        [sections, characterCount, moveItem, rowProps, styles, t],
    );

    function handleDragEnd({from, to}) {
        setIsDragging(false);
        if (from !== to) {
            moveItem(from, to);
        }
    }

    const renderSection = (section) => (
        <View key={section}>
            <EditorSectionHeader roster={roster} section={section} />
            {sections[section].length > 0 && (
                <Panel>
                    {sections[section].map((item) => (
                        <EditorRow key={item.key} item={item} {...rowProps} />
                    ))}
                </Panel>
            )}
            <AddCardsButton roster={roster} section={section} onPress={onOpenPicker} />
        </View>
    );

    return (
        <DraggableFlatList
            ref={listRef}
            data={sections.characters}
            keyExtractor={getItemKey}
            renderItem={renderCharacter}
            dragHitSlop={DRAG_HIT_SLOP}
            activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle}
            onDragBegin={() => setIsDragging(true)}
            onDragEnd={handleDragEnd}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            containerStyle={styles.list}
            style={styles.list}
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + SCREEN_MARGIN}]}
            ListHeaderComponent={
                <View style={styles.stack}>
                    {header}
                    <EditorSectionHeader roster={roster} section="characters" />
                </View>
            }
            ListFooterComponent={
                <View style={styles.stack}>
                    <AddCardsButton roster={roster} section="characters" onPress={onOpenPicker} />
                    {FIXED_ORDER_SECTIONS.map(renderSection)}
                    {footer}
                </View>
            }
        />
    );
}

const useStyles = createStylesHook(({colors, isDark}) => ({
    list: {flex: 1},
    content: {paddingHorizontal: SCREEN_MARGIN},
    stack: {gap: GAP},
    lifted: {borderColor: colors.link, boxShadow: `0 6px 16px ${applyOpacity(colors.scrim, isDark ? 0.6 : 0.2)}`},
}));

import sum from 'lodash/sum';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {getColumnWidths} from 'core/rules/getColumnWidths';
import {BlockContext} from './markdownContexts';

/** A generous average for the body font and the uppercase header font, at the default text size. */
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 6;
/** The panel's border and a row's own padding, on one side. */
const ROW_INSET = 1 + CELL_PADDING;

/** `cellsByRow` holds the rendered content of each cell. */
export function MarkdownTable({node, cellsByRow}) {
    const {t} = useTranslation('rules');
    const styles = useStyles();
    const {textScale} = useTheme();
    const {currentMatch} = useContext(BlockContext);
    const scrollRef = useRef(null);

    const availableWidth = useContentWidth() - 2 * (SCREEN_MARGIN + ROW_INSET);
    const columnWidths = getColumnWidths(node.columns, {availableWidth, characterWidth: CHARACTER_WIDTH * textScale, paddingWidth: 2 * CELL_PADDING});
    const matchedCell = node.children.flatMap((row) => row.children).find((cell) => cell.key === currentMatch?.nodeKey);
    const matchedCellLeft = matchedCell && sum(columnWidths.slice(0, matchedCell.columnIndex));

    useEffect(() => {
        if (matchedCellLeft !== undefined) {
            scrollRef.current.scrollTo({x: matchedCellLeft, animated: false});
        }
    }, [matchedCellLeft]);

    const renderRow = (row) => (
        <View key={row.key} role="row" style={[styles.row, row.index > 0 && styles.dividedRow, row.isHeader && styles.headerRow]}>
            {row.children.map(({key, index, columnIndex, columnSpan}) => (
                <View
                    key={key}
                    role={row.isHeader ? 'columnheader' : 'cell'}
                    style={[styles.cell, {width: sum(columnWidths.slice(columnIndex, columnIndex + columnSpan))}]}>
                    {cellsByRow[row.index][index]}
                </View>
            ))}
        </View>
    );

    return (
        <View>
            {sum(columnWidths) > availableWidth && (
                <View aria-hidden style={styles.hint}>
                    <Icon icon={MoveHorizontal} size={16} color="textSecondary" />
                    <Text variant="caption" color="textSecondary" maxScale={1.3}>
                        {t('reader.scrollTable')}
                    </Text>
                </View>
            )}
            <Panel>
                <ScrollView ref={scrollRef} horizontal alwaysBounceHorizontal={false} keyboardShouldPersistTaps="handled">
                    <View role="table">{node.children.map(renderRow)}</View>
                </ScrollView>
            </Panel>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    row: {paddingHorizontal: CELL_PADDING, flexDirection: 'row'},
    dividedRow: {borderTopWidth: 1, borderColor: colors.border},
    headerRow: {backgroundColor: colors.surfaceRaised},
    cell: {paddingHorizontal: CELL_PADDING, paddingVertical: 9},
    hint: {paddingBottom: 6, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6},
}));

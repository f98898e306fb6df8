import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {Text} from '../Text';

/** A row of a Panel with a title above its children. `detail` stands at the right of the title, or below it when both do not fit. */
export function TitledBlock({title, renderIcon, badge, detail, children}) {
    const {fontSize, lineHeight} = useTheme().getTextStyle('rowTitle');

    return (
        <View style={styles.block}>
            <View style={styles.header}>
                <View style={styles.titleLine}>
                    <View style={[styles.icon, {height: lineHeight}]}>{renderIcon(fontSize)}</View>
                    <Text role="heading" variant="rowTitle" style={styles.title}>
                        {title}
                    </Text>
                </View>
                {detail}
            </View>
            {badge && <View style={styles.badge}>{badge}</View>}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    block: {paddingHorizontal: 14, paddingVertical: 11, gap: 4},
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 12, rowGap: 2},
    titleLine: {maxWidth: '100%', flexDirection: 'row', gap: 8},
    icon: {justifyContent: 'center'},
    title: {flexShrink: 1},
    badge: {alignSelf: 'flex-start'},
});

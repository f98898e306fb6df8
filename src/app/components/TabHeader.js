import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {Text} from './Text';

/** The title of a tab's first screen. Its children are raised IconButtons. */
export function TabHeader({title, children}) {
    return (
        <View style={styles.header}>
            <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: 60, paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN - 2, flexDirection: 'row', alignItems: 'center', gap: 4},
    title: {flex: 1},
});

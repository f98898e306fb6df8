import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {TextButton} from 'app/components/TextButton';
import {useIsNarrow} from 'app/hooks/useIsNarrow';
import {useTheme} from 'app/theme/ThemeProvider';

/** A row without an `icon` shows a spinner. `action` holds the props of a TextButton, which moves below the text where the row is too narrow. */
export function StatusRow({icon, iconColor, title, subtitle, action}) {
    const {colors, isLargeText} = useTheme();
    const isStacked = useIsNarrow() || isLargeText;
    const button = action && <TextButton {...action} style={isStacked ? styles.stackedButton : styles.trailingButton} />;
    const tile = (
        <IconTile icon={icon} color={iconColor}>
            <ActivityIndicator color={colors.text} />
        </IconTile>
    );

    return (
        <View>
            <ListRow leading={tile} title={title} subtitle={subtitle} subtitleLineCount={0} trailingControl={!isStacked && button} />
            {isStacked && button}
        </View>
    );
}

const styles = StyleSheet.create({
    trailingButton: {paddingLeft: 4, paddingRight: 10},
    stackedButton: {alignSelf: 'flex-start', alignItems: 'flex-start', marginLeft: 68, marginTop: -12},
});

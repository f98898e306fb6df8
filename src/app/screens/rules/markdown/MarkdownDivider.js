import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';

export function MarkdownDivider() {
    const styles = useStyles();
    return <View role="separator" style={styles.divider} />;
}

const useStyles = createStylesHook(({colors}) => ({
    divider: {height: 1, marginVertical: 8, backgroundColor: colors.border},
}));

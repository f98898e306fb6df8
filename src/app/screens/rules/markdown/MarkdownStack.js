import {StyleSheet, View} from 'react-native';

/** Spaces the nodes inside a list, a list item or a panel. */
export function MarkdownStack({style, ...viewProps}) {
    return <View style={[styles.stack, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    stack: {gap: 6},
});

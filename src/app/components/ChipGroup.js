import {StyleSheet, View} from 'react-native';

/** Lays out chips in wrapping rows. */
export function ChipGroup({style, ...viewProps}) {
    return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});

import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {NumberTile} from '../NumberTile';
import {MarkdownStack} from './MarkdownStack';

export function MarkdownStep({number, children}) {
    return (
        <View style={styles.step}>
            <NumberTile number={number} />
            <MarkdownStack style={styles.content}>{children}</MarkdownStack>
        </View>
    );
}

const styles = StyleSheet.create({
    step: {paddingHorizontal: GAP, paddingVertical: 10, flexDirection: 'row', gap: GAP},
    content: {flex: 1, marginTop: -2, justifyContent: 'center'},
});

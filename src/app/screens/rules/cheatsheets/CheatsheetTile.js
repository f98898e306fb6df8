import {StyleSheet} from 'react-native';
import {Artwork} from 'app/components/art/Artwork';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {GAP} from 'app/theme/tokens';

export function CheatsheetTile({cheatsheet, color, width, artHeight, onPress}) {
    return (
        <Touchable onPress={onPress} style={{width}}>
            <Panel isPadded style={styles.panel}>
                <Artwork name={cheatsheet.title} color={color} imagePath={cheatsheet.imagePath} width="100%" height={artHeight} borderRadius={0} />
                <Text variant="rowTitle" style={styles.title}>
                    {cheatsheet.title}
                </Text>
            </Panel>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    panel: {flexGrow: 1, padding: 0},
    title: {paddingHorizontal: GAP, paddingVertical: 8},
});

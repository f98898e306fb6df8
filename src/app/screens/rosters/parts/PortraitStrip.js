import times from 'lodash/times';
import {View} from 'react-native';
import {Artwork} from 'app/components/art/Artwork';
import {Text} from 'app/components/Text';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';

const SLOT_COUNT = 10;
const HEIGHT_PER_CONTENT_WIDTH = 0.105;

/** One row of a roster's characters, with an outline for each free slot. */
export function PortraitStrip({roster}) {
    const styles = useStyles();
    const height = Math.round(useContentWidth() * HEIGHT_PER_CONTENT_WIDTH);
    const {characters} = roster.sections;

    function renderSlotContent(index) {
        if (index === SLOT_COUNT - 1 && characters.length > SLOT_COUNT) {
            return (
                <View style={styles.overflow}>
                    <Text variant="badge" maxScale={1}>{`+${characters.length - index}`}</Text>
                </View>
            );
        }
        if (index >= characters.length) {
            return index < roster.limits.characters && <View style={styles.outline} />;
        }
        const {name, color, imagePath} = characters[index].entry;
        return <Artwork name={name} color={color} imagePath={imagePath} width="100%" height={height} borderRadius={RADIUS.badge} initialsSize={height * 0.4} />;
    }

    return (
        <View aria-hidden style={[styles.strip, {height}]}>
            {times(SLOT_COUNT, (index) => (
                <View key={index} style={styles.slot}>
                    {renderSlotContent(index)}
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    strip: {flexDirection: 'row', gap: 3},
    slot: {flex: 1},
    outline: {flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border, borderRadius: RADIUS.badge},
    overflow: {flex: 1, borderRadius: RADIUS.badge, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised},
}));

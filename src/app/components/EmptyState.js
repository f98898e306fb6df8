import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';
import {RayBurst} from './art/RayBurst';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

/**
 * An empty or error state. `action` holds the props of a Button and `secondaryAction` those of a TextButton. Place it in something that scrolls.
 * `isCompact` keeps the action in view below other controls or above the keyboard.
 */
export function EmptyState({icon, color = ART_COLORS.teal, title, message, action, secondaryAction, isCompact = false}) {
    const styles = useStyles();
    const emblemSize = isCompact ? 44 : 72;

    return (
        <View style={[styles.container, isCompact && styles.compactContainer]}>
            <View style={[styles.card, isCompact && styles.compactCard]}>
                <RayBurst color={color} hasHalftone />
                <View style={styles.emblemShadow}>
                    <Icon icon={icon} size={emblemSize} color="artShade" />
                </View>
                <Icon icon={icon} size={emblemSize} color="onArt" />
            </View>
            <Text role="heading" variant="heading" style={styles.text}>
                {title}
            </Text>
            <Text color="textSecondary" style={styles.text}>
                {message}
            </Text>
            {action && <Button style={styles.action} {...action} />}
            {secondaryAction && <TextButton {...secondaryAction} />}
        </View>
    );
}

const useStyles = createStylesHook(({textScale}) => ({
    container: {flexGrow: 1, paddingHorizontal: 16, paddingVertical: 32, alignItems: 'center', justifyContent: 'center', gap: 8},
    card: {
        width: 124,
        height: 156,
        marginBottom: 16,
        borderRadius: RADIUS.panel,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        transform: [{rotate: '-6deg'}],
    },
    compactContainer: {paddingVertical: 16},
    compactCard: {width: 76, height: 96, marginBottom: 8, borderRadius: RADIUS.control},
    emblemShadow: {position: 'absolute', opacity: 0.4, transform: [{translateX: 2}, {translateY: 3}]},
    text: {maxWidth: 290 * textScale, textAlign: 'center'},
    action: {minWidth: 180, marginTop: 10},
}));

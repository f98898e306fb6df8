import {View} from 'react-native';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Span} from 'app/components/Span';

/** An action of the roster menu. A `disabledReason` disables it and replaces `hint`, at full contrast. */
export function MenuRow({icon, label, hint, color = 'text', disabledReason, onPress}) {
    if (disabledReason) {
        return (
            <View accessible role="button" aria-disabled>
                <ListRow
                    leading={<IconTile icon={icon} color="textSecondary" />}
                    title={<Span color="textSecondary">{label}</Span>}
                    subtitle={<Span color="warning">{disabledReason}</Span>}
                    subtitleLineCount={5}
                />
            </View>
        );
    }
    return <ListRow leading={<IconTile icon={icon} color={color} />} title={<Span color={color}>{label}</Span>} subtitle={hint} onPress={onPress} />;
}

import {IconTile} from 'app/components/IconTile';
import {Text} from 'app/components/Text';

/** The number of a chapter or of a cheatsheet step. */
export function NumberTile({number}) {
    return (
        <IconTile>
            <Text variant="rowTitle" maxScale={1.4}>
                {number}
            </Text>
        </IconTile>
    );
}

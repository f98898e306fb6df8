import Swords from 'lucide-react-native/icons/swords';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {describeRoster, getRosterTitle} from '../describeRoster';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';

/** A roster as a ListRow with its first character's artwork. Any ListRow prop overrides the default. */
export function RosterRow({content, ...listRowProps}) {
    const {t} = useTranslation();
    const roster = useSelector((state) => selectResolvedRoster(state, content));
    const entry = roster.sections.characters[0]?.entry;

    return (
        <ListRow
            title={getRosterTitle(roster, t)}
            subtitle={describeRoster(roster, t)}
            leading={
                entry ? <Artwork name={entry.name} color={entry.color} imagePath={entry.imagePath} height={ROSTER_ARTWORK_SIZE} /> : <IconTile icon={Swords} />
            }
            {...listRowProps}
        />
    );
}

import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Badge} from 'app/components/Badge';
import {Icon} from 'app/components/Icon';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {hasReference} from 'core/roster/editRoster';
import {RosterRow} from './RosterRow';

/** A RosterRow that says whether the roster has the card of `reference`, or room for it. */
export function AddToRosterRow({content, reference, onPress}) {
    const {t} = useTranslation('rosters');
    const {sections, limits} = useSelector((state) => selectResolvedRoster(state, content));
    const count = sections[reference.section].length;
    const limit = limits[reference.section];

    if (hasReference(content, reference)) {
        return <RosterRow content={content} subtitle={t('cardDetail.alreadyIn')} trailing={<Icon icon={Check} color="success" />} onPress={onPress} />;
    }
    return (
        <RosterRow
            content={content}
            subtitle={t('sectionCount', {section: t(`sections.${reference.section}`), count, limit})}
            trailing={count < limit ? <Icon icon={Plus} color="link" /> : <Badge tone="warning" label={t('cardDetail.full')} />}
            onPress={onPress}
        />
    );
}

import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import {useTranslation} from 'react-i18next';
import {Badge} from 'app/components/Badge';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {formatAlternatives} from './describeSquad';

/** The affiliations that a squad qualifies for, each with the members who can lead it. */
export function SquadAffiliations({squad: {affiliations, members}, onOpenAffiliation}) {
    const {t} = useTranslation('sharing');

    return (
        <Section title={t('squad.affiliation')} detail={affiliations.length > 1 && t('squad.severalAffiliations')}>
            <Panel>
                {affiliations.length === 0 && (
                    <ListRow
                        leading={<IconTile icon={FlagOff} color="textSecondary" />}
                        title={t('squad.unaffiliated')}
                        subtitle={t('squad.noAffiliationHint')}
                        subtitleLineCount={4}
                    />
                )}
                {affiliations.map(({affiliation, memberCount, leaders}) => (
                    <ListRow
                        key={affiliation.id}
                        leading={leaders.length > 0 ? <IconTile icon={Crown} color="link" /> : <IconTile icon={Flag} />}
                        title={affiliation.name}
                        badge={<Badge tone="success" label={t('squad.memberCount', {memberCount, squadSize: members.length})} />}
                        subtitle={leaders.length > 0 ? t('squad.leaders', {names: formatAlternatives(leaders, t)}) : t('squad.noLeader')}
                        subtitleLineCount={4}
                        hasChevron
                        onPress={() => onOpenAffiliation(affiliation.id)}
                    />
                ))}
            </Panel>
        </Section>
    );
}

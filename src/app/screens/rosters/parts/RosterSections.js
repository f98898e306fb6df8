import {useTranslation} from 'react-i18next';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {ROSTER_SECTIONS} from 'server/domain/rosterFormats';
import {RosterItemRow} from './RosterItemRow';

/** The cards of a resolved roster, read-only. `onOpenEntry` receives an entry and all of the roster's entries. */
export function RosterSections({roster, onOpenEntry}) {
    const {t} = useTranslation('rosters');
    const {items, sections, limits, format, affiliation} = roster;
    const entries = items.map(({entry}) => entry);

    return ROSTER_SECTIONS.filter((section) => sections[section].length > 0).map((section) => (
        <Section key={section} title={t(`sections.${section}`)} detail={`${sections[section].length}/${limits[section]}`}>
            <Panel>
                {sections[section].map((item) => (
                    <RosterItemRow
                        key={item.key}
                        item={item}
                        format={format}
                        affiliationId={affiliation?.id}
                        onPress={(entry) => onOpenEntry(entry, entries)}
                    />
                ))}
            </Panel>
        </Section>
    ));
}

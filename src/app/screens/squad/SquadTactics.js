import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {EntryRow} from 'app/components/EntryRow';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {Span} from 'app/components/Span';
import {describeCardProblem} from 'app/screens/rosters/describeRoster';
import {selectCatalog} from 'app/store/catalogSlice';

export function SquadTactics({squad: {usableTactics, unusableTactics}, format, onOpenEntry}) {
    const {t} = useTranslation('sharing');
    const catalog = useSelector(selectCatalog);

    function renderUnusableTactic(entry) {
        const problem = {code: 'affiliation_required', affiliationIds: entry.row.restrictionAffiliationIds};
        const subtitle = (
            <Span font="semiBold" color="warning">
                {describeCardProblem(problem, format, catalog, t)}
            </Span>
        );
        return (
            <EntryRow key={entry.key} entry={entry} subtitle={subtitle} subtitleLineCount={4} hasChevron onPress={() => onOpenEntry(entry, unusableTactics)} />
        );
    }

    return (
        <>
            <EntrySection title={t('squad.usableTactics')} entries={usableTactics} onOpenEntry={onOpenEntry} />
            {unusableTactics.length > 0 && (
                <Section title={t('squad.unusableTactics')}>
                    <Panel role="group" aria-label={t('squad.unusableTactics')}>
                        {unusableTactics.map(renderUnusableTactic)}
                    </Panel>
                </Section>
            )}
        </>
    );
}

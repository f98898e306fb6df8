import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {SectionHeader} from 'app/components/SectionHeader';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectIsItemMissing} from 'app/store/rosterSelectors';
import {describeProblem} from '../describeRoster';

function isExcessProblem(problem, section) {
    return (
        (problem.code === 'too_many_cards' && problem.section === section) ||
        (problem.code === 'too_many_restricted' && problem.references[0].section === section)
    );
}

/** A section's label, with what it lacks and the limits that it exceeds. */
export function EditorSectionHeader({roster, section}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const notOwnedCount = useSelector((state) => roster.sections[section].filter((item) => selectIsItemMissing(state, item)).length);
    const shortage = roster.problems.find((problem) => problem.code === 'too_few_crises' && problem.section === section);
    const excessProblems = roster.problems.filter((problem) => isExcessProblem(problem, section));
    const detail = shortage
        ? t('editor.missingCount', {count: shortage.limit - shortage.count})
        : notOwnedCount > 0 && t('notOwnedCount', {count: notOwnedCount});

    return (
        <View>
            <SectionHeader title={t(`sections.${section}`)} detail={detail} />
            {excessProblems.map((problem) => (
                <Banner key={problem.code} tone="warning" icon={TriangleAlert} message={describeProblem(problem, roster, catalog, t)} style={styles.problem} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    problem: {marginBottom: 10},
});

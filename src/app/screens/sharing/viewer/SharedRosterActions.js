import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Button} from 'app/components/Button';
import {describeInvalidity} from 'app/screens/rosters/describeRoster';
import {ExportSheet} from 'app/screens/rosters/export/ExportSheet';
import {selectCatalog} from 'app/store/catalogSlice';
import {LinkSheet} from '../share/LinkSheet';

/** Exports another player's roster, or passes its link on. */
export function SharedRosterActions({roster, slug}) {
    const {t} = useTranslation('sharing');
    const catalog = useSelector(selectCatalog);
    const [sheetName, setSheetName] = useState(null);
    const closeSheet = () => setSheetName(null);
    const isValid = roster.status === 'valid';
    const buttonProps = {variant: 'secondary', isCompact: true, style: styles.button};

    return (
        <>
            <View style={styles.buttons}>
                <Button icon={FileUp} label={t('rosters:menu.export')} isDisabled={!isValid} onPress={() => setSheetName('export')} {...buttonProps} />
                <Button icon={Link} label={t('menu.share')} onPress={() => setSheetName('link')} {...buttonProps} />
            </View>
            {!isValid && <Banner tone="warning" icon={TriangleAlert} message={t('viewer.notExportable', {reason: describeInvalidity(roster, catalog, t)})} />}
            <ExportSheet roster={roster} isOpen={sheetName === 'export'} onClose={closeSheet} />
            <LinkSheet roster={roster} slug={slug} isOpen={sheetName === 'link'} onClose={closeSheet} />
        </>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: 10},
    button: {flex: 1},
});

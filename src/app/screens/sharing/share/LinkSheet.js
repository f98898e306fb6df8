import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Sheet} from 'app/components/Sheet';
import {Text} from 'app/components/Text';
import {useServices} from 'app/providers/ServicesContext';
import {getRosterTitle} from 'app/screens/rosters/describeRoster';
import {ExportActions} from 'app/screens/rosters/export/ExportActions';
import {createShareUrl} from 'core/sharing/shareLinks';
import {getAffiliationColor} from 'server/domain/artColors';
import {QrCode} from './QrCode';

/** Shows the link of a resolved roster as a QR code and as text, above its children. Without a `slug` it shows the children only. */
export function LinkSheet({roster, slug, isOpen, onClose, headerAction, children}) {
    const {t} = useTranslation('sharing');
    const {api} = useServices();
    const name = getRosterTitle(roster, t);
    const url = slug ? createShareUrl(slug, api.baseUrl) : null;
    const actions = url && <ExportActions title={name} text={url} copiedMessage={t('link.copied')} />;

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('menu.share')} headerAction={headerAction} footer={actions}>
            {url && <QrCode url={url} color={getAffiliationColor(roster.affiliation)} />}
            {url && (
                <View style={styles.texts}>
                    <Text selectable variant="bodyStrong" maxScale={1.4} style={styles.text}>
                        {url}
                    </Text>
                    <Text variant="caption" color="textSecondary" maxScale={1.4} style={styles.text}>
                        {t('link.scanHint', {name})}
                    </Text>
                </View>
            )}
            {children}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    texts: {gap: 4},
    text: {textAlign: 'center'},
});

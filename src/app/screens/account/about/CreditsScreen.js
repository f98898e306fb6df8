import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Icon} from 'app/components/Icon';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {Section} from 'app/components/Section';
import {StackHeader} from 'app/components/StackHeader';
import {Text} from 'app/components/Text';
import {CREDITS} from './credits';
import {useOpenUrl} from './useOpenUrl';

export function CreditsScreen({onBack}) {
    const {t} = useTranslation('account');
    const openUrl = useOpenUrl();

    const renderCredit = ({name, author, license, url}) => (
        <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={t('credits.attribution', {author, license: license.replaceAll(' ', '\u00a0')})}
            subtitleLineCount={0}
            trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
            onPress={() => openUrl(url)}
        />
    );

    return (
        <Screen>
            <StackHeader title={t('credits.title')} onBack={onBack} />
            <ScreenScrollView hasBottomInset>
                <Text variant="reader">{t('credits.summary')}</Text>
                {Object.entries(CREDITS).map(([section, credits]) => (
                    <Section key={section} title={t(`credits.${section}`)}>
                        <Panel>{credits.map(renderCredit)}</Panel>
                    </Section>
                ))}
            </ScreenScrollView>
        </Screen>
    );
}

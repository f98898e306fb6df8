import {useTranslation} from 'react-i18next';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {MarkdownStack} from './MarkdownStack';

export function MarkdownQuote({hasLabel, children}) {
    const {t} = useTranslation('rules');

    return (
        <Panel isPadded>
            {!hasLabel && (
                <Text variant="sectionLabel" color="link">
                    {t('reader.example')}
                </Text>
            )}
            <MarkdownStack>{children}</MarkdownStack>
        </Panel>
    );
}

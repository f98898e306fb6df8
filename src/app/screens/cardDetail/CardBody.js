import {useTranslation} from 'react-i18next';
import {CardText} from 'app/components/cardText/CardText';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {StatCard} from 'app/components/statCard/StatCard';
import {CrisisBody} from './CrisisBody';
import {TacticBody} from './TacticBody';

/** What is printed on a card, in the layout of its kind. */
export function CardBody({card, entry}) {
    const {t} = useTranslation('cards');

    switch (entry.type) {
        case 'tactic':
            return <TacticBody card={card} />;
        case 'crisis':
            return <CrisisBody card={card} />;
        default:
            return (
                <>
                    {!card.hasMalformedStats && <StatCard stats={card.stats} />}
                    {card.text.trim() !== '' && (
                        <Section title={t('detail.notes')}>
                            <Panel isPadded>
                                <CardText text={card.text} />
                            </Panel>
                        </Section>
                    )}
                </>
            );
    }
}

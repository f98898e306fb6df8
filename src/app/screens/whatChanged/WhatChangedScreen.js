import {useTranslation} from 'react-i18next';
import {CatalogGate} from 'app/components/CatalogGate';
import {Screen} from 'app/components/Screen';
import {StackHeader} from 'app/components/StackHeader';
import {StatusBanner} from 'app/components/StatusBanner';
import {ChangeList} from './ChangeList';

export function WhatChangedScreen({onBack, onOpenCard}) {
    const {t} = useTranslation('cards');

    return (
        <Screen>
            <StackHeader title={t('whatChanged.title')} onBack={onBack} />
            <StatusBanner />
            <CatalogGate>
                <ChangeList onBack={onBack} onOpenCard={onOpenCard} />
            </CatalogGate>
        </Screen>
    );
}

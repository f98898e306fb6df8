import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../Badge';
import {ChipGroup} from '../ChipGroup';
import {HeroHeader} from '../HeroHeader';
import {HeroScrollView} from '../HeroScrollView';
import {IconButton} from '../IconButton';
import {ImageViewer} from '../imageViewer/ImageViewer';
import {ThreatBadge} from '../ThreatBadge';

/**
 * The HeroScrollView of an entry: its name, its threat and its image, which opens full screen. `badgeLabel` stands beside the threat.
 * `barAction` holds the props of an IconButton at the end of the bar.
 */
export function EntryDetailView({entry, subtitle, badgeLabel, chips, barAction, ...scrollViewProps}) {
    const {t} = useTranslation('cards');
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const {name, color, imagePath, threat} = entry;
    const openViewer = imagePath ? () => setIsViewerOpen(true) : undefined;

    const badges = (
        <View style={[styles.badges, entry.affiliationIds.length > 1 && styles.reservedBadges]}>
            {threat !== null && <ThreatBadge threat={threat} variant="accent" />}
            {badgeLabel && <Badge label={badgeLabel} tone="onArt" />}
        </View>
    );
    const hero = (
        <HeroHeader title={name} subtitle={subtitle} badge={badges} color={color} imagePath={imagePath} onArtPress={openViewer}>
            <ChipGroup style={styles.chips}>{chips}</ChipGroup>
        </HeroHeader>
    );

    function renderActions({buttonVariant, isCollapsed}) {
        return (
            <>
                {isCollapsed && threat !== null && <ThreatBadge threat={threat} />}
                {!isCollapsed && openViewer && <IconButton icon={Maximize2} variant="onArt" label={t('image.open')} onPress={openViewer} />}
                {barAction && <IconButton variant={buttonVariant} {...barAction} />}
            </>
        );
    }

    return (
        <>
            <HeroScrollView hero={hero} title={name} color={color} renderActions={renderActions} {...scrollViewProps} />
            {isViewerOpen && <ImageViewer name={name} color={color} imagePath={imagePath} onClose={() => setIsViewerOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    badges: {flexDirection: 'row', alignItems: 'center', gap: 8},
    // Without a threat badge above the title, a second row of chips would push the first over the art.
    reservedBadges: {minHeight: 38},
    chips: {maxWidth: '100%', marginBottom: -4},
});

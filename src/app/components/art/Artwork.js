import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, THUMBNAIL_SIZE} from 'app/theme/tokens';
import {CatalogImage} from './CatalogImage';
import {Initials} from './Initials';
import {RayBurst} from './RayBurst';

const MIN_HALFTONE_HEIGHT = 90;

/** An item's image, or a ray burst with its initials. It is decorative: the name stands beside it. `width` may be a percentage. */
export const Artwork = memo(function ArtworkContent({
    name,
    color,
    imagePath,
    height = THUMBNAIL_SIZE,
    width = height,
    borderRadius = RADIUS.thumbnail,
    initialsSize = height * 0.46,
    style,
}) {
    const placeholder = (
        <>
            <RayBurst color={color} hasHalftone={height >= MIN_HALFTONE_HEIGHT} />
            <Initials name={name} fontSize={initialsSize} />
        </>
    );

    return (
        <View aria-hidden style={[styles.frame, {width, height, borderRadius, backgroundColor: color}, style]}>
            <CatalogImage imagePath={imagePath} placeholder={placeholder} />
        </View>
    );
});

const styles = StyleSheet.create({
    frame: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
});

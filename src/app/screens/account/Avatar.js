import {Artwork} from 'app/components/art/Artwork';
import {RADIUS} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';

export function Avatar({displayName, size}) {
    return <Artwork name={displayName} color={ART_COLORS.violet} height={size} borderRadius={RADIUS.pill} />;
}

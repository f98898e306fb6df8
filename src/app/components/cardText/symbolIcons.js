import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import Skull from 'lucide-react-native/icons/skull';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import Svg, {Path} from 'react-native-svg';

const LETTER_FRAME_PATH = 'M6 2h12a4 4 0 0 1 4 4v12a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4Z';

/** Creates a component with the props and the 24-unit grid of a Lucide icon. */
function createIcon(pathData, {isFilled = true} = {}) {
    return function PathIcon({size, color, strokeWidth}) {
        return (
            <Svg width={size} height={size} viewBox="0 0 24 24">
                <Path
                    d={pathData}
                    fill={isFilled ? color : 'none'}
                    fillRule="evenodd"
                    stroke={color}
                    strokeWidth={isFilled ? 1 : strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        );
    };
}

const Star = createIcon('M12 1.6 15.3 8.4 22.7 9.4 17.3 14.6 18.6 22 12 18.5 5.4 22 6.7 14.6 1.3 9.4 8.7 8.4Z');
const Slashes = createIcon(
    'M13.5 1.5Q10.5 10 1.5 14.5 6 6.5 13.5 1.5ZM21.5 2.5Q16 16 2.5 21.5 10.5 10.5 21.5 2.5ZM22.5 10.5Q19.5 19 10.5 22.5 15.5 15.5 22.5 10.5Z',
);
const Hexagon = createIcon('M12 1.5 21 6.75v10.5L12 22.5 3 17.25V6.75Z');
const AlertDiamond = createIcon('M12 1 23 12 12 23 1 12ZM10 5.5l.5 8.5h3L14 5.5ZM12 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z');
const Burst = createIcon(
    'M12 .8 14.2 6.6 19.9 4.1 17.4 9.8 23.2 12 17.4 14.2 19.9 19.9 14.2 17.4 12 23.2 9.8 17.4 4.1 19.9 6.6 14.2 .8 12 6.6 9.8 4.1 4.1 9.8 6.6Z',
);
const Shield = createIcon('M12 1.5Q16 4.5 20.5 4.5V12Q20.5 19 12 22.5 3.5 19 3.5 12V4.5Q8 4.5 12 1.5Z');
const Bolt = createIcon('M9.5 1.5H18L14 9h6L7.5 22.5 10.5 13H5Z');
const Fist = createIcon(
    'M4 5.5a1.2 1.2 0 0 1 2.4 0V10H4ZM8.5 3.5a1.2 1.2 0 0 1 2.4 0V8.5H8.5ZM13 2.8a1.2 1.2 0 0 1 2.4 0V8H13ZM17.5 4a1.2 1.2 0 0 1 2.4 0V8h-2.4Z' +
        'M11.5 10.2H20V14l-3.5 4.5v4h-9v-4L4 14.5V12.2H8Q8.5 15 11.5 15H15V12.8H11.5a1.3 1.3 0 0 1 0-2.6Z',
);
const Dumbbell = createIcon('M1 9h2.5V6.5h3v4.7h11V6.5h3V9H23v6h-2.5v2.5h-3v-4.7h-11v4.7h-3V15H1Z');
const Tornado = createIcon('M2.5 3.5q9.5 3 19 0M4.5 8.5q7 2.4 14 0M8 13.2q5 1.8 10 0M11 17.5q3 1 6 0M10.5 21.5H13', {isFilled: false});
const LetterS = createIcon(`${LETTER_FRAME_PATH}M15 8.5C14 6.5 9 6.5 9 9.5s6 2 6 5-5 3-6 1`, {isFilled: false});
const LetterM = createIcon(`${LETTER_FRAME_PATH}M7.5 16.5v-9l4.5 6 4.5-6v9`, {isFilled: false});
const LetterL = createIcon(`${LETTER_FRAME_PATH}M9.5 7v9.5h6`, {isFilled: false});

/** The icon and theme color of each game symbol. It is a Map because the key comes from card text, where `{constructor}` is possible. */
export const SYMBOL_ICONS = new Map([
    ['power', {icon: Star, colorName: 'energy'}],
    ['damage', {icon: Slashes, colorName: 'physical'}],
    ['range', {icon: LocateFixed, colorName: 'text'}],
    ['size', {icon: Ruler, colorName: 'text'}],
    ['speed', {icon: ChevronsRight, colorName: 'text'}],
    ['threat', {icon: Hexagon, colorName: 'text'}],
    ['strength', {icon: Dumbbell, colorName: 'text'}],
    ['critical', {icon: AlertDiamond, colorName: 'warning'}],
    ['wild', {icon: Tornado, colorName: 'mystic'}],
    ['hit', {icon: Burst, colorName: 'text'}],
    ['block', {icon: Shield, colorName: 'success'}],
    ['blank', {icon: CircleDashed, colorName: 'textSecondary'}],
    ['failure', {icon: Skull, colorName: 'error'}],
    ['physical', {icon: Fist, colorName: 'physical'}],
    ['energy', {icon: Bolt, colorName: 'energy'}],
    ['mystic', {icon: Eye, colorName: 'mystic'}],
    ['short', {icon: LetterS, colorName: 'text'}],
    ['medium', {icon: LetterM, colorName: 'text'}],
    ['long', {icon: LetterL, colorName: 'text'}],
    ['active', {icon: Zap, colorName: 'text'}],
    ['reactive', {icon: Undo2, colorName: 'text'}],
    ['innate', {icon: InfinityIcon, colorName: 'text'}],
    ['leadership', {icon: Crown, colorName: 'text'}],
]);

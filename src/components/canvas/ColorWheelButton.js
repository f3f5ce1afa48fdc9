import { colord } from 'colord';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, sizes } from '../../styles/theme';
import AppPressable from '../AppPressable';

const WEDGE_COUNT = 12;
const WHEEL_RADIUS = 18;

function getRimPoint(wedgeIndex) {
    const angle = (wedgeIndex / WEDGE_COUNT) * 2 * Math.PI;
    return `${(Math.sin(angle) * WHEEL_RADIUS).toFixed(2)} ${(-Math.cos(angle) * WHEEL_RADIUS).toFixed(2)}`;
}

const WEDGES = Array.from({ length: WEDGE_COUNT }, (_, index) => ({
    path: `M0 0L${getRimPoint(index)}A${WHEEL_RADIUS} ${WHEEL_RADIUS} 0 0 1 ${getRimPoint(index + 1)}Z`,
    color: colord({ h: (index / WEDGE_COUNT) * 360, s: 78, v: 97 }).toHex(),
}));

export default function ColorWheelButton({ onPress }) {
    return (
        <AppPressable role="button" aria-label="More colors" onPress={onPress}>
            <Svg width={sizes.touchTarget} height={sizes.touchTarget} viewBox="-22 -22 44 44" aria-hidden>
                {WEDGES.map(({ path, color }) => (
                    <Path key={color} d={path} fill={color} />
                ))}
                <Circle r={9} fill={colors.surface} />
                <Path d="M-4 0H4M0-4V4" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
            </Svg>
        </AppPressable>
    );
}

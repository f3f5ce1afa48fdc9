import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';

const STRIPS = [
    { angle: -56, color: colors.lavender },
    { angle: -28, color: colors.sky },
    { angle: 0, color: colors.green },
    { angle: 28, color: colors.reward },
    { angle: 56, color: colors.primary },
];
const CHIPS = [
    { y: -131, opacity: 1 },
    { y: -95, opacity: 0.62 },
    { y: -59, opacity: 0.3 },
];
const VIEW_BOX_WIDTH = 280;
const VIEW_BOX_HEIGHT = 186;

/** A fan of paint sample strips, which rotate around the origin. */
export default function SwatchFan({ height }) {
    return (
        <View aria-hidden>
            <Svg
                width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
                height={height}
                viewBox={`-140 -152 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
            >
                <Path
                    d="M-108-128l-8-9M-121-114l-11-4M108-128l8-9M121-114l11-4"
                    stroke={colors.primary}
                    strokeWidth={3}
                    strokeLinecap="round"
                />
                {STRIPS.map(({ angle, color }) => (
                    <G key={angle} transform={`rotate(${angle})`}>
                        <Rect
                            x={-25}
                            y={-138}
                            width={50}
                            height={160}
                            rx={12}
                            fill={colors.surface}
                            stroke={colors.text}
                            strokeWidth={2.5}
                        />
                        {CHIPS.map(({ y, opacity }) => (
                            <Rect key={y} x={-18} y={y} width={36} height={32} rx={6} fill={color} opacity={opacity} />
                        ))}
                    </G>
                ))}
                <Circle r={7} fill={colors.accent} stroke={colors.text} strokeWidth={2.5} />
            </Svg>
        </View>
    );
}

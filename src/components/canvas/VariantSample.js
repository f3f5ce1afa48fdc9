import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles/theme';
import { getGradientColors } from '../../utilities/canvas/shades';

const GLINTS_PATH =
    'M11 4q0 7 7 7q-7 0-7 7q0-7-7-7q7 0 7-7zM21 16q0 5 5 5q-5 0-5 5q0-5-5-5q5 0 5-5z' +
    'M23 6l1.5 1.5L23 9l-1.5-1.5zM8 22l1.5 1.5L8 25l-1.5-1.5z';

/** A small picture of a tool's `variant` in `color`. It fills its parent. */
export default function VariantSample({ variant, color }) {
    const id = useId();
    const stops = getGradientColors(color).map((stopColor, index) => (
        <Stop key={index} offset={index / 2} stopColor={stopColor} />
    ));
    const backgroundFills = {
        linear: `url(#${id}linear)`,
        radial: `url(#${id}radial)`,
        soft: colors.surface,
        crisp: colors.surface,
    };

    return (
        <Svg width="100%" height="100%" viewBox="0 0 30 30" aria-hidden>
            <Defs>
                <LinearGradient id={`${id}linear`} x1={0} y1={0} x2={0} y2={1}>
                    {stops}
                </LinearGradient>
                <RadialGradient id={`${id}radial`} r="62%">
                    {stops}
                </RadialGradient>
                <RadialGradient id={`${id}soft`}>
                    <Stop offset={0.2} stopColor={color} stopOpacity={0.7} />
                    <Stop offset={1} stopColor={color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect
                x={0.5}
                y={0.5}
                width={29}
                height={29}
                rx={7}
                fill={backgroundFills[variant] ?? color}
                stroke={colors.pressedOverlay}
            />
            {variant === 'glitter' && <Path d={GLINTS_PATH} fill={colors.surface} />}
            {variant === 'soft' && <Circle cx={15} cy={15} r={13} fill={`url(#${id}soft)`} />}
            {variant === 'crisp' && <Circle cx={15} cy={15} r={9.5} fill={color} fillOpacity={0.4} stroke={color} />}
        </Svg>
    );
}

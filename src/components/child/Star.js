import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme';

const OUTLINE_PATH =
    'M45 9q5-8 10 0l11 20l23 5q8 2 3 9L76 60l3 24q0 8-8 6L50 80L29 90q-8 2-8-6l3-24L8 43q-5-7 3-9l23-5z';

/** A gold star with a face. */
export default function Star({ size, isAsleep }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 96">
            <G stroke={colors.text} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
                <Path d={OUTLINE_PATH} fill={colors.reward} />
                {isAsleep ? <Path d="M33 48q5 6 10 0M57 48q5 6 10 0M46 62q4 2 8 0" /> : <Path d="M42 58q8 9 16 0" />}
                {!isAsleep && <Path d="M39 46v2M61 46v2" strokeWidth={7} />}
            </G>
            <Circle cx={33} cy={58} r={4.5} fill={colors.orange} opacity={0.55} />
            <Circle cx={67} cy={58} r={4.5} fill={colors.orange} opacity={0.55} />
        </Svg>
    );
}

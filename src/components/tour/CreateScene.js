import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme';
import CatSheet from './CatSheet';
import Sparkle from './Sparkle';

/** A photo with a camera badge, and an arrow to its coloring page. */
export default function CreateScene() {
    return (
        <>
            <CatSheet isPhoto x={88} y={116} scale={0.6} angle={-8} lineWidth={2} />
            <CatSheet x={226} y={184} scale={0.68} angle={6} />
            <Path d="M174 36q48 -10 62 32M222 60l15 11l7 -17" fill="none" stroke={colors.primary} strokeWidth={5} />
            <G transform="translate(52 210)">
                <Circle r={27} fill={colors.primary} stroke={colors.surface} strokeWidth={4} />
                <Path
                    d="M-12 -7h5l3 -4h8l3 4h5v16h-24z"
                    fill={colors.surface}
                    stroke={colors.surface}
                    strokeWidth={3}
                />
                <Circle cy={0.5} r={5} fill="none" stroke={colors.primary} strokeWidth={2.5} />
            </G>
            <Sparkle x={286} y={50} scale={1.4} color={colors.reward} />
            <Sparkle x={264} y={22} scale={0.7} color={colors.primary} />
            <Sparkle x={106} y={260} scale={1.1} color={colors.lavender} />
        </>
    );
}
